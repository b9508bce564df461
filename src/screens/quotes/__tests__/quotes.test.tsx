import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { createRecord } from "@/database/records";
import { quoteApprovals } from "@/database/schema/quotes";
import { createVehicleSnapshot } from "@/domain/billing/document-snapshots";
import { addPartLine } from "@test/actions/billing-actions";
import { drawSignature, openQuote, openQuoteList } from "@test/actions/quote-actions";
import {
  fillField,
  pickOption,
  pressButton,
  pressMenuAction,
  pressText,
  selectOption,
} from "@test/actions/screen-actions";
import { decodePngPixels, loadCanvasKit } from "@test/app/canvas-kit";
import { renderApp } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildPart } from "@test/builders/inventory";
import { buildQuote } from "@test/builders/quotes";
import { buildBlueprint } from "@test/builders/templates";
import { buildVehicle } from "@test/builders/vehicles";

const PAD_SET = buildLineItem({
  kind: "part",
  description: "Ceramic pad set",
  unitPriceCents: 7200,
  unitCostCents: 4150,
});
const COST_OR_MARGIN = /margin|profit|cost|41\.50|42%/i;

beforeAll(loadCanvasKit);

async function openSentQuote({
  unitNumbers = ["Van 1"],
  seed = async (_tx): Promise<unknown> => undefined,
} = {}) {
  const app = await renderApp({
    seed: async (tx) => {
      const { id: clientId } = await createRecord(tx, "client", buildClient({ name: "Dana Ruiz" }));
      const vehicles = [];
      for (const unitNumber of unitNumbers) {
        const vehicle = await createRecord(tx, "vehicle", buildVehicle({ clientId, unitNumber }));
        vehicles.push(createVehicleSnapshot(vehicle));
      }
      const billTo = { name: "Dana Ruiz", phone: "(512) 555-0142" };
      await createRecord(
        tx,
        "quote",
        buildQuote({ clientId, billTo, vehicles, lineItems: [PAD_SET], expiresAt: "2099-01-01" }),
      );
      await seed(tx);
    },
  });
  await openQuote(app.user, "Q-00001");
  return app;
}

describe("quote editor", () => {
  it("saves a numbered draft", async () => {
    const { user } = await renderApp({
      seed: (tx) => createRecord(tx, "client", buildClient({ name: "Dana Ruiz" })),
    });
    await openQuoteList(user);
    await screen.findByText("Write your first quote");
    await pressText(user, "New quote");
    await pickOption(user, "Client", /Dana Ruiz/);
    await addPartLine(user, { "Part number": "BR-900", "Price each": "50" });

    await pressButton(user, "Save quote");

    expect(await screen.findByText("Q-00001")).toBeOnTheScreen();
    expect(screen.getByText("New part · BR-900 · 1 × $50.00")).toBeOnTheScreen();
    expect(screen.getByLabelText("Total: $54.00")).toBeOnTheScreen();
  });

  it("prices a part from its cost and the default markup", async () => {
    const { user } = await openSentQuote();
    await pressButton(user, "Edit quote");
    await pressButton(user, "Add part");

    await fillField(user, "Cost each", "100");

    expect(screen.getByLabelText("Price each")).toHaveDisplayValue("130.00");
  });

  it("adds a line from inventory", async () => {
    const { user } = await openSentQuote({
      seed: (tx) =>
        createRecord(tx, "part", buildPart({ name: "Oil filter", unitPriceCents: 1400 })),
    });
    await pressButton(user, "Edit quote");

    await pressButton(user, "Add from inventory");
    await pressText(user, "Oil filter");
    await pressButton(user, "Add line");

    expect(await screen.findByLabelText("Total: $86.00")).toBeOnTheScreen();
  });

  it("adds a blueprint's lines under each vehicle of a fleet", async () => {
    const { user } = await openSentQuote({
      unitNumbers: ["Van 1", "Van 2"],
      seed: (tx) =>
        createRecord(
          tx,
          "blueprint",
          buildBlueprint({
            title: "Oil service",
            lineItems: [buildLineItem({ unitPriceCents: 6000 })],
          }),
        ),
    });
    await pressButton(user, "Edit quote");

    await pressButton(user, "Add from a blueprint");
    await pressText(user, "Oil service");

    expect(await screen.findByLabelText("Total: $192.00")).toBeOnTheScreen();
    expect(screen.getByRole("header", { name: /Van 2/ })).toHaveTextContent(/\$60\.00/);
  });
});

describe("signature", () => {
  it("shows no cost or margin", async () => {
    const { user } = await openSentQuote();
    await screen.findByText("42% margin");

    await pressButton(user, "Capture signature");

    expect(await screen.findByText("Dana Ruiz, sign below")).toBeOnTheScreen();
    expect(screen.getByText("Ceramic pad set")).toBeOnTheScreen();
    expect(screen.queryByText(COST_OR_MARGIN)).toBeNull();
  });

  it("keeps margins hidden after the client closes the screen", async () => {
    const { user } = await openSentQuote();
    await pressButton(user, "Capture signature");

    await pressButton(user, "Close");

    expect(await screen.findByText("Preview PDF")).toBeOnTheScreen();
    expect(screen.queryByText(COST_OR_MARGIN)).toBeNull();
  });

  it("asks for a signature after the pad is cleared", async () => {
    const { user } = await openSentQuote();
    await pressButton(user, "Capture signature");
    await drawSignature();
    await pressButton(user, "Clear signature");

    await pressButton(user, "Approve $72.00");

    expect(await screen.findByText("Add your signature first.")).toBeOnTheScreen();
  });

  it("scrolls to the pad when the client approves without signing", async () => {
    const { user } = await openSentQuote();
    await pressButton(user, "Capture signature");
    const padLabel = await screen.findByText(/sign below$/i);
    await fireEvent(padLabel, "layout", { nativeEvent: { layout: { y: 900 } } });

    await pressButton(user, "Approve $72.00");

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 900 });
  });

  it("stores a small PNG that is dark on transparent", async () => {
    const { user, database } = await openSentQuote();
    await pressButton(user, "Capture signature");
    await drawSignature();

    await pressButton(user, "Approve $72.00");

    await screen.findByText(/hand the phone back/);
    const [{ data }] = await database.reader.select().from(quoteApprovals);
    const pixels = decodePngPixels(data.signaturePng);
    expect(data.signaturePng.length).toBeLessThan(20_000);
    expect(pixels[0]).toEqual([0, 0, 0, 0]);
    expect(pixels).toContainEqual([17, 24, 39, 255]);
  });
});

describe("quote detail", () => {
  it("locks a quote whose approval is recorded", async () => {
    const { user } = await openSentQuote();
    await pressButton(user, "Record approval");
    await selectOption(user, "Text");

    await pressButton(user, "Save approval");

    expect(await screen.findByText("By text")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Edit quote" })).toBeNull();
  });

  it("warns on an invoice above the approved amount", async () => {
    const { user } = await openSentQuote();
    await pressButton(user, "Record approval");
    await fillField(user, "Amount approved", "60");
    await pressButton(user, "Save approval");

    await pressButton(user, "Convert to invoice");

    expect(await screen.findByText(/\$12\.00 more than the \$60\.00/)).toBeOnTheScreen();
  });

  it("offers declined work again from the vehicle", async () => {
    const { user } = await openSentQuote();
    await pressMenuAction(user, /Mark as declined/);
    await pressButton(user, /Van 1/);
    await screen.findByText("Declined work");

    await pressButton(user, "Quote again");

    expect(await screen.findByText("New quote")).toBeOnTheScreen();
    expect(screen.getByText("Ceramic pad set")).toBeOnTheScreen();
  });
});
