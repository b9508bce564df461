import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { hasErrorCode } from "@/api/api-error";
import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { Sheet } from "@/components/shared/sheet";
import { RuleError } from "@/domain/rule-error";

import { PROVIDER_NOT_CONFIGURED } from "./merchant-presentation";

interface PaymentLinkErrorSheetProps {
  error: Error;
  onRetry: () => void;
  onClose: () => void;
}

type ErrorDescription = ComponentProps<typeof EmptyState> & {
  nextAction: "connect" | "retry" | "close";
};

function describeRefusal(message: string): ErrorDescription {
  return { icon: "link-off", title: "Can't make a link", message, nextAction: "close" };
}

function describeError(error: Error): ErrorDescription {
  if (error instanceof RuleError) return describeRefusal(error.message);
  if (hasErrorCode(error, "unauthorized")) {
    return describeRefusal("You've been signed out. Sign in again from Settings, then Sync.");
  }
  if (hasErrorCode(error, "upgrade_required")) {
    return describeRefusal("Update Jackstand, then try again.");
  }
  if (hasErrorCode(error, "provider_not_configured")) {
    return { ...PROVIDER_NOT_CONFIGURED, nextAction: "close" };
  }
  if (hasErrorCode(error, "merchant_not_active")) {
    return {
      icon: "credit-card",
      title: "Connect Stripe first",
      message: "Links pay into your own Stripe account. You only set it up once.",
      nextAction: "connect",
    };
  }
  if (hasErrorCode(error, "invoice_not_payable")) {
    return {
      icon: "sync-problem",
      tone: "warning",
      title: "This invoice just changed",
      message: "Check its balance, then try again.",
      nextAction: "retry",
    };
  }
  return {
    icon: "cloud-off",
    tone: "warning",
    title: "Needs connection",
    message:
      "Couldn't get a link, and the invoice is unchanged. Try again when you have a signal, or record a payment by hand.",
    nextAction: "retry",
  };
}

export function PaymentLinkErrorSheet({ error, onRetry, onClose }: PaymentLinkErrorSheetProps) {
  const navigation = useNavigation();
  const { nextAction, ...description } = describeError(error);

  function openCardPayments() {
    onClose();
    navigation.navigate("CardPayments");
  }

  const buttons = {
    connect: <Button label="Set up card payments" onPress={openCardPayments} />,
    retry: <Button label="Try again" onPress={onRetry} />,
    close: <Button label="Back to invoice" variant="tinted" onPress={onClose} />,
  };

  return (
    <Sheet visible title="Payment link" footer={buttons[nextAction]} onClose={onClose}>
      <EmptyState {...description} />
    </Sheet>
  );
}
