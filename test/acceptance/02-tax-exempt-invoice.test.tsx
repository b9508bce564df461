import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { updateSettings } from "@/database/repositories/settings";
import { addPartLine, startInvoice } from "@test/actions/billing-actions";
import { pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";

it("charges no tax on 2 × $50 at a rate of 8%", async () => {
  const { user } = await renderApp({
    seed: async (tx) => {
      await updateSettings(tx, { tax: { taxRate: "8" } });
      await createRecord(
        tx,
        "client",
        buildClient({ name: "Food Bank", taxExempt: true, taxId: "00-4417290" }),
      );
    },
  });

  await startInvoice(user, "Food Bank");
  await addPartLine(user, { Quantity: "2", "Price each": "50" });
  await pressButton(user, "Save invoice");

  expect(await screen.findByText("INV-00001")).toBeOnTheScreen();
  expect(screen.getByLabelText("Tax (exempt): $0.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Total: $100.00")).toBeOnTheScreen();
});
