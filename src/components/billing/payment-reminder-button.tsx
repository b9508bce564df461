import { Button } from "@/components/shared/button";
import type { InvoiceListItem } from "@/database/repositories/billing/invoice-queries";
import { buildInvoiceMessage } from "@/domain/clients/messages";
import { useSendMessage } from "@/hooks/messages/use-send-message";

interface PaymentReminderButtonProps {
  invoice: InvoiceListItem;
  /** "small" is for a row in a list of invoices. */
  size?: "large" | "small";
}

/** Opens the phone's composer with the reminder already written. */
export function PaymentReminderButton({ invoice, size = "large" }: PaymentReminderButtonProps) {
  const sendMessage = useSendMessage();
  const { number } = invoice.data;

  return (
    <Button
      label={size === "small" ? "Remind" : "Send reminder"}
      accessibilityLabel={size === "small" && number ? `Remind about ${number}` : undefined}
      variant="tinted"
      size={size}
      disabled={!number}
      loading={sendMessage.isPending}
      onPress={() => sendMessage.mutate(buildInvoiceMessage("payment_reminder", invoice))}
    />
  );
}
