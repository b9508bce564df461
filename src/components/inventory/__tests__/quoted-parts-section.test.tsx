import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { openJob } from "@test/actions/job-actions";
import { pressButton, selectOption } from "@test/actions/screen-actions";
import { buildLineItem } from "@test/builders/documents";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";

async function seedApprovedQuote(tx, job) {
  const lineItems = [
    buildLineItem({
      kind: "part",
      description: "Front rotor",
      qty: "2",
      unitCostCents: 5000,
      unitPriceCents: 7000,
    }),
  ];
  const quote = buildQuote({ jobId: job.id, clientId: job.data.clientId, lineItems });
  const { id: quoteId } = await createRecord(tx, "quote", quote);
  await createRecord(tx, "quoteApproval", buildQuoteApproval({ quoteId, quote }));
}

it("adds a quoted part to the job without typing", async () => {
  const { user } = await openJob({}, seedApprovedQuote);
  await selectOption(user, "Parts");
  await screen.findByText("Quoted, not added yet");

  await pressButton(user, /^Front rotor/);
  await pressButton(user, "Add to job");

  expect(await screen.findByRole("button", { name: /Bought for job/ })).toHaveTextContent(
    /Front rotor.*2 × \$70\.00/,
  );
});
