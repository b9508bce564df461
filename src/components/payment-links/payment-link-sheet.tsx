import type { ComponentProps } from "react";

import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { Column } from "@/components/shared/column";
import { EmptyState } from "@/components/shared/empty-state";
import { showRequestErrorToast } from "@/components/shared/request-error-message";
import { Sheet } from "@/components/shared/sheet";
import { Text } from "@/components/shared/text";
import type { PaymentLinkData, PaymentLinkStatus } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { useOpenWebPage } from "@/hooks/device/use-open-web-page";
import { useDeactivatePaymentLink } from "@/hooks/payment-links/use-payment-links";
import { requestConfirmation } from "@/stores/dialog-store";

import { PaymentQrCode } from "./payment-qr-code";

interface PaymentLinkSheetProps {
  link: PaymentLinkData;
  onSendMessage: () => void;
  onClose: () => void;
}

function describeOutcome(
  status: Exclude<PaymentLinkStatus, "active">,
  amount: string,
): ComponentProps<typeof EmptyState> {
  switch (status) {
    case "paid":
      return {
        icon: "check",
        tone: "success",
        title: `${amount} paid`,
        message: "The payment is recorded on the invoice.",
      };
    case "processing":
      return {
        icon: "account-balance",
        title: `${amount} is on its way`,
        message: "A bank payment takes a few business days. It's recorded here when it arrives.",
      };
    case "deactivated":
      return {
        icon: "link-off",
        title: "This link is turned off",
        message: "It can't be paid anymore. Send a new one if the client still owes you.",
      };
  }
}

/** Offers the ways to pay an active link, and shows the outcome as soon as it syncs. */
export function PaymentLinkSheet({ link, onSendMessage, onClose }: PaymentLinkSheetProps) {
  const openWebPage = useOpenWebPage();
  const deactivateLink = useDeactivatePaymentLink(link.invoiceId);
  const amount = formatMoney(link.amountCents);

  async function confirmDeactivation() {
    const isConfirmed = await requestConfirmation({
      title: "Turn off this link?",
      message: "The client won't be able to pay with it. You can send a new one at any time.",
      confirmLabel: "Turn off",
      destructive: true,
    });
    if (!isConfirmed) return;
    deactivateLink.mutate(undefined, { onError: showRequestErrorToast });
  }

  if (link.status !== "active") {
    const doneButton = <Button label="Done" onPress={onClose} />;
    return (
      <Sheet visible title="Payment link" footer={doneButton} onClose={onClose}>
        <EmptyState {...describeOutcome(link.status, amount)} />
      </Sheet>
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Open page"
        icon="open-in-new"
        variant="tinted"
        onPress={() => openWebPage(link.url)}
      />
      <Button label="Send message" icon="send" onPress={onSendMessage} />
    </ButtonRow>
  );

  return (
    <Sheet visible title="Payment link" footer={footer} onClose={onClose}>
      <Column align="center" gap="md">
        <Column align="center" gap="none">
          <Text variant="display" tabular numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </Text>
          <Text variant="caption" color="muted" align="center">
            Scan with a phone camera to pay
          </Text>
        </Column>
        <PaymentQrCode url={link.url} />
        <Button
          label="Turn off link"
          variant="destructiveLink"
          size="small"
          loading={deactivateLink.isPending}
          onPress={confirmDeactivation}
        />
      </Column>
    </Sheet>
  );
}
