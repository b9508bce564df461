import type { LineItem, QuoteApprovalData, QuoteData } from "@/domain/entities";

import {
  createDemoRecord,
  type DemoRecord,
  getDemoDate,
  getDemoId,
  getDemoTimestamp,
} from "./demo-record";
import { buildDemoDocument, type DemoDocument } from "./document-content";
import { buildLaborLine, buildPartLine, SERVICE_CALL } from "./line-items";
import type { DemoVehicleKey } from "./vehicles";

interface DemoQuote
  extends DemoDocument, Pick<QuoteData, "number" | "title" | "status" | "parentQuoteId"> {
  dayOffset: number;
  approval?: Pick<QuoteApprovalData, "method" | "signerName">;
}

/** The counter after the last demo quote. */
export const DEMO_NEXT_QUOTE_NUMBER = 222;

const VALIDITY_DAYS = 14;
const NORTHSIDE_VANS: DemoVehicleKey[] = ["northsideVan1", "northsideVan2"];

function repeatPerVehicle(vehicleKeys: DemoVehicleKey[], lineItems: LineItem[]): LineItem[] {
  return vehicleKeys.flatMap((key) =>
    lineItems.map((line) => ({ ...line, vehicleId: getDemoId("vehicle", key) })),
  );
}

const DEMO_QUOTES: Record<string, DemoQuote> = {
  leeShocks: {
    number: "Q-00209",
    title: "Rear shocks",
    status: "declined",
    vehicleKeys: ["leeF150"],
    dayOffset: -62,
    lineItems: [
      buildLaborLine("Replace rear shocks", "1.2"),
      buildPartLine("Rear shock absorber", "2", 8900, 5400),
    ],
  },
  joseClutch: {
    number: "Q-00214",
    title: "Clutch replacement",
    status: "sent",
    vehicleKeys: ["joseTacoma"],
    dayOffset: -15,
    lineItems: [
      buildLaborLine("Replace clutch and release bearing", "6"),
      buildPartLine("Clutch kit", "1", 38500, 26900),
      SERVICE_CALL,
    ],
  },
  tomCarburetor: {
    number: "Q-00215",
    title: "Carburetor rebuild",
    status: "sent",
    vehicleKeys: ["tomMustang"],
    jobKey: "tomCarburetor",
    dayOffset: -6,
    lineItems: [
      buildLaborLine("Rebuild and tune carburetor", "4"),
      buildPartLine("Carburetor rebuild kit", "1", 9800, 6150),
      SERVICE_CALL,
    ],
    approval: { method: "phone", signerName: "Tom Kowalski" },
  },
  hannahAlternator: {
    number: "Q-00217",
    title: "Alternator",
    status: "sent",
    vehicleKeys: ["hannahCx5"],
    dayOffset: -3,
    lineItems: [
      buildLaborLine("Replace alternator", "1.5"),
      { ...buildPartLine("Alternator", "1", 28900, 19800), partCondition: "rebuilt" },
      SERVICE_CALL,
    ],
    approval: { method: "text", signerName: "Hannah Weiss" },
  },
  danaRearBrakes: {
    number: "Q-00218",
    title: "Rear brakes",
    status: "sent",
    vehicleKeys: ["danaCrv"],
    dayOffset: -2,
    lineItems: [
      buildLaborLine("Replace rear pads and rotors", "1.5"),
      buildPartLine("Ceramic pad set", "1", 7200, 4150),
      buildPartLine("Rear rotor", "2", 7400, 5025),
      SERVICE_CALL,
    ],
  },
  northsideBelts: {
    number: "Q-00219",
    title: "Drive belts",
    status: "sent",
    vehicleKeys: NORTHSIDE_VANS,
    dayOffset: -1,
    discountCents: 2500,
    lineItems: [
      ...repeatPerVehicle(NORTHSIDE_VANS, [
        buildLaborLine("Replace belt and tensioner", "1"),
        buildPartLine("Belt and tensioner kit", "1", 11900, 7640),
      ]),
      SERVICE_CALL,
    ],
  },
  tomFuelPump: {
    number: "Q-00220",
    title: "Leaking fuel pump",
    status: "sent",
    vehicleKeys: ["tomMustang"],
    jobKey: "tomCarburetor",
    parentQuoteId: getDemoId("quote", "tomCarburetor"),
    dayOffset: -1,
    lineItems: [
      buildLaborLine("Replace fuel pump", "0.8"),
      buildPartLine("Mechanical fuel pump", "1", 6400, 3900),
    ],
  },
  noraBattery: {
    number: "Q-00221",
    title: "Battery",
    status: "draft",
    vehicleKeys: ["noraXc60"],
    dayOffset: 0,
    lineItems: [
      buildLaborLine("Replace and register battery", "0.6"),
      buildPartLine("AGM battery", "1", 26900, 18900),
    ],
  },
};

export function buildDemoQuotes(): DemoRecord[] {
  return Object.entries(DEMO_QUOTES).flatMap(([key, quote]) => {
    const { number, title, status, parentQuoteId, dayOffset, approval } = quote;
    const answeredAt = getDemoTimestamp(dayOffset + 1, "10:20");
    const data: QuoteData = {
      ...buildDemoDocument(quote),
      number,
      title,
      status,
      parentQuoteId,
      issuedAt: getDemoDate(dayOffset),
      expiresAt: getDemoDate(dayOffset + VALIDITY_DAYS),
      declinedAt: status === "declined" ? answeredAt : undefined,
    };
    const quoteRecord = createDemoRecord("quote", key, data, getDemoTimestamp(dayOffset, "00:00"));
    if (!approval) return [quoteRecord];

    const approvalData = {
      ...approval,
      quoteId: quoteRecord.id,
      signerContact: data.billTo?.phone,
      signedAt: answeredAt,
      amountCents: data.totalCents,
      quote: data,
    };
    return [quoteRecord, createDemoRecord("quoteApproval", key, approvalData, answeredAt)];
  });
}
