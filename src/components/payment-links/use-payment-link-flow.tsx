import { type ReactNode, useState } from "react";

import { SendDocumentSheet } from "@/components/messages/send-document-sheet";
import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import { buildInvoiceMessage } from "@/domain/clients/messages";
import type { PaymentLinkData } from "@/domain/entities";
import { usePaymentLinks, useRequestPaymentLink } from "@/hooks/payment-links/use-payment-links";

import { PaymentLinkErrorSheet } from "./payment-link-error-sheet";
import { PaymentLinkSheet } from "./payment-link-sheet";

type Step = { name: "link" | "message"; link: PaymentLinkData } | { name: "error"; error: Error };

export interface PaymentLinkFlow {
  isRequesting: boolean;
  /** True while the client may be looking at the screen to scan the QR code. */
  isClientFacing: boolean;
  requestLink: () => void;
  showLink: (link: PaymentLinkData) => void;
  /** The sheet of the current step. The screen renders it. */
  sheet: ReactNode;
}

export function usePaymentLinkFlow(invoice: InvoiceDetail): PaymentLinkFlow {
  const [step, setStep] = useState<Step>();
  const { data: storedLinks = [] } = usePaymentLinks([invoice.id]);
  const linkRequest = useRequestPaymentLink(invoice.id);

  function showLink(link: PaymentLinkData) {
    setStep({ name: "link", link });
  }

  function closeSheet() {
    setStep(undefined);
  }

  function requestLink() {
    closeSheet();
    linkRequest.mutate(undefined, {
      onSuccess: showLink,
      onError: (error) => setStep({ name: "error", error }),
    });
  }

  function renderSheet(): ReactNode {
    if (!step) return null;
    if (step.name === "error") {
      return (
        <PaymentLinkErrorSheet error={step.error} onRetry={requestLink} onClose={closeSheet} />
      );
    }
    // A new link's record arrives with the next pull, and carries its status from then on.
    const link =
      storedLinks.find(({ providerRef }) => providerRef === step.link.providerRef) ?? step.link;
    return step.name === "message" ? (
      <SendDocumentSheet
        title="Send payment link"
        message={buildInvoiceMessage("payment_link", invoice, { link: link.url })}
        onClose={closeSheet}
      />
    ) : (
      <PaymentLinkSheet
        link={link}
        onSendMessage={() => setStep({ name: "message", link })}
        onClose={closeSheet}
      />
    );
  }

  return {
    isRequesting: linkRequest.isPending,
    isClientFacing: step?.name === "link",
    requestLink,
    showLink,
    sheet: renderSheet(),
  };
}
