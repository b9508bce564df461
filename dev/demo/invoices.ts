import type { InvoiceData, PaymentData } from "@/domain/entities";

import type { DemoDocument } from "./document-content";
import { buildFeeLine, buildLaborLine, buildPartLine, SERVICE_CALL } from "./line-items";

/** By default a payment is for the whole total, on the invoice date. */
export type DemoPayment = Partial<PaymentData> &
  Pick<PaymentData, "method"> & { dayOffset?: number };

export interface DemoInvoice
  extends DemoDocument, Pick<InvoiceData, "number" | "poNumber" | "notes"> {
  dayOffset: number;
  termsDays?: number;
  status?: InvoiceData["status"];
  payments?: DemoPayment[];
}

/** The counter after the last demo invoice. */
export const DEMO_NEXT_INVOICE_NUMBER = 1045;

const OIL_SERVICE = [
  buildLaborLine("Change oil and filter", "0.5"),
  buildPartLine("Full synthetic oil, quart", "5", 950, 540),
  buildPartLine("Oil filter", "1", 1400, 725),
];

export const DEMO_INVOICES = {
  leeOil: {
    number: "INV-01004",
    jobKey: "leeOil",
    vehicleKeys: ["leeF150"],
    dayOffset: -172,
    lineItems: [...OIL_SERVICE, buildLaborLine("Rotate tires", "0.4")],
    payments: [{ method: "cash" }],
  },
  leeBattery: {
    number: "INV-01009",
    jobKey: "leeBattery",
    vehicleKeys: ["leeF150"],
    dayOffset: -116,
    lineItems: [
      buildLaborLine("Replace battery, clean terminals", "0.5"),
      buildPartLine("AGM battery, group 65", "1", 24900, 17200),
    ],
    payments: [
      { method: "card" },
      {
        method: "cash",
        amountCents: -2200,
        creditCents: 2200,
        reference: "Core return",
        dayOffset: -114,
      },
    ],
  },
  danaOil: {
    number: "INV-01012",
    jobKey: "danaOil",
    vehicleKeys: ["danaCrv"],
    dayOffset: -95,
    lineItems: [...OIL_SERVICE, SERVICE_CALL],
    payments: [{ method: "card" }],
  },
  waltOil: {
    number: "INV-01015",
    vehicleKeys: ["waltLesabre"],
    dayOffset: -70,
    lineItems: OIL_SERVICE,
    payments: [{ method: "check", reference: "2207" }],
  },
  samWaterPump: {
    number: "INV-01019",
    jobKey: "samWaterPump",
    vehicleKeys: ["samSilverado"],
    dayOffset: -41,
    lineItems: [
      buildLaborLine("Replace water pump", "2"),
      buildPartLine("Water pump and gasket", "1", 14042, 8900),
      SERVICE_CALL,
    ],
  },
  harborBrakes: {
    number: "INV-01027",
    jobKey: "harborBrakes",
    vehicleKeys: ["harborVan1", "harborVan2", "harborVan3", "harborVan4"],
    dayOffset: -36,
    termsDays: 30,
    poNumber: "7690",
    lineItems: [
      buildLaborLine("Replace front and rear pads", "8"),
      buildPartLine("Severe-duty pad set", "8", 6800, 4300),
      buildFeeLine("Shop supplies", 3112),
    ],
  },
  harborBattery: {
    number: "INV-01031",
    vehicleKeys: ["harborVan2"],
    dayOffset: -22,
    termsDays: 30,
    poNumber: "7712",
    lineItems: [
      buildLaborLine("Replace battery, test charging system", "0.8"),
      buildPartLine("AGM battery, group 48", "1", 23900, 16400),
    ],
    payments: [{ method: "check", reference: "5118", amountCents: 10000, dayOffset: -9 }],
  },
  foodBankBelts: {
    number: "INV-01034",
    vehicleKeys: ["foodBankTruck"],
    dayOffset: -18,
    termsDays: 15,
    lineItems: [
      buildLaborLine("Replace drive belt and tensioner", "1.5"),
      buildPartLine("Belt and tensioner kit", "1", 13800, 9150),
    ],
    payments: [{ method: "check", reference: "10482", dayOffset: -6 }],
  },
  northsideBrakes: {
    number: "INV-01041",
    jobKey: "northsideBrakes",
    vehicleKeys: ["northsideVan1", "northsideVan2"],
    dayOffset: -3,
    termsDays: 30,
    lineItems: [
      buildLaborLine("Inspect and adjust brakes", "4"),
      buildLaborLine("Flush brake fluid", "3"),
      buildFeeLine("Fluid and disposal", 4800),
    ],
  },
  hannahOil: {
    number: "INV-01042",
    vehicleKeys: ["hannahCx5"],
    dayOffset: -2,
    termsDays: 7,
    lineItems: [
      ...OIL_SERVICE,
      buildLaborLine("Replace spark plugs", "1.2"),
      buildPartLine("Iridium spark plug", "4", 2600, 1450),
      SERVICE_CALL,
    ],
    payments: [{ method: "card", dayOffset: 0 }],
  },
  danaBrakes: {
    number: "INV-01043",
    vehicleKeys: ["danaCrv"],
    dayOffset: -2,
    termsDays: 2,
    notes: "Rear pads are at 5 mm. Check them again at the next oil change.",
    lineItems: [
      buildLaborLine("Replace front pads and rotors", "1.5"),
      buildPartLine("Ceramic pad set", "1", 7200, 4150),
      buildPartLine("Front rotor", "2", 7400, 5025),
      SERVICE_CALL,
    ],
    payments: [{ method: "cash", amountCents: 15000 }],
  },
  benCoil: {
    number: "INV-01044",
    status: "draft",
    vehicleKeys: ["benGolf"],
    dayOffset: 0,
    lineItems: [
      buildLaborLine("Diagnose misfire, replace coil", "1"),
      buildPartLine("Ignition coil", "1", 5800, 3400),
    ],
  },
} satisfies Record<string, DemoInvoice>;
