import { DEMO_CLIENTS } from "./clients";
import { createDemoRecord, type DemoRecord, getDemoId, getDemoTimestamp } from "./demo-record";

export function buildDemoMessages(): DemoRecord[] {
  const references = {
    clientId: getDemoId("client", "dana"),
    recordId: getDemoId("invoice", "danaBrakes"),
  };
  return [
    createDemoRecord("sentMessage", "danaInvoice", {
      ...references,
      kind: "invoice",
      channel: "email",
      recipient: DEMO_CLIENTS.dana.email,
      at: getDemoTimestamp(-2, "16:20"),
    }),
    createDemoRecord("sentMessage", "danaReminder", {
      ...references,
      kind: "payment_reminder",
      channel: "sms",
      recipient: DEMO_CLIENTS.dana.phone,
      at: getDemoTimestamp(-1, "17:05"),
    }),
  ];
}
