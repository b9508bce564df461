import { screen } from "@testing-library/react-native";

import { diagnosticScans } from "@/database/schema/diagnostics";
import { quoteApprovals, quotes } from "@/database/schema/quotes";
import { addPartLine } from "@test/actions/billing-actions";
import { drawSignature } from "@test/actions/quote-actions";
import { openPickupOffline, pairAndScan } from "@test/actions/scan-actions";
import { pressButton } from "@test/actions/screen-actions";
import { loadCanvasKit } from "@test/app/canvas-kit";

beforeAll(loadCanvasKit);

describe("scan to signature", () => {
  it("goes from a scan to a job to a signed quote with the network off", async () => {
    const { user, database } = await openPickupOffline();

    await pairAndScan(user);
    await pressButton(user, "Create job from codes");
    await screen.findByText("Diagnose P0301: Cylinder 1 misfire");
    await pressButton(user, "New quote");
    await addPartLine(user, { Description: "Ignition coil", "Price each": "100" });
    await pressButton(user, "Save quote");
    await pressButton(user, "Capture signature");
    await drawSignature();
    await pressButton(user, "Approve $108.00");

    expect(await screen.findByText(/hand the phone back/)).toBeOnTheScreen();
    const [scan] = await database.reader.select().from(diagnosticScans);
    const [quote] = await database.reader.select().from(quotes);
    const [approval] = await database.reader.select().from(quoteApprovals);
    expect(quote.data).toMatchObject({ number: "Q-00001", jobId: scan.jobId });
    expect(approval).toMatchObject({
      syncState: "pending",
      data: { quoteId: quote.id, signaturePng: expect.any(String) },
    });
  });
});
