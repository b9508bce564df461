import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { openInvoice, submitPayment } from "@test/actions/billing-actions";
import { renderApp } from "@test/app/render-app";
import { buildInvoice } from "@test/builders/billing";

it("takes a $300 invoice to partial with $100, then to paid with $200", async () => {
  const { user } = await renderApp({
    seed: (tx) =>
      createRecord(tx, "invoice", buildInvoice({ totalCents: 30000, dueAt: "2099-01-01" })),
  });
  await openInvoice(user, "INV-00001");

  await submitPayment(user, "100");

  expect(await screen.findByText("Partial")).toBeOnTheScreen();
  expect(screen.getByLabelText("Balance: $200.00")).toBeOnTheScreen();

  await submitPayment(user, "200");

  expect(await screen.findByText("Paid")).toBeOnTheScreen();
  expect(screen.getByLabelText("Balance: $0.00")).toBeOnTheScreen();
});
