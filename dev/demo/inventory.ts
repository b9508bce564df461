import type { JobPartData, PartData, SupplierData } from "@/domain/entities";

import {
  createDemoRecord,
  type DemoRecord,
  getDemoDate,
  getDemoId,
  getDemoTimestamp,
} from "./demo-record";
import { DEMO_JOBS, type DemoJobKey } from "./jobs";

const OPENING_DAY_OFFSET = -200;

const DEMO_SUPPLIERS = {
  capitol: {
    name: "Capitol Auto Supply",
    phone: "(512) 555-0171",
    email: "counter@capitol-supply.example",
    website: "capitol-supply.example",
    notes: "Account 20418. Ask for Renee; delivers before noon.",
  },
  loneStar: { name: "Lone Star Lubricants", phone: "(512) 555-0184" },
  eastside: { name: "Eastside Battery", phone: "(512) 555-0196" },
} satisfies Record<string, SupplierData>;

type DemoPart = PartData & { openingQty: string; supplierKey: keyof typeof DEMO_SUPPLIERS };

const DEMO_PARTS = {
  oil: {
    name: "5W-30 full synthetic",
    unit: "qt",
    openingQty: "12",
    reorderLevel: "12",
    unitCostCents: 540,
    unitPriceCents: 950,
    supplierKey: "loneStar",
    notes: "Lower shelf, driver side.",
  },
  oilFilter: {
    name: "Oil filter",
    partNumber: "OF-5102",
    openingQty: "4",
    reorderLevel: "4",
    unitCostCents: 620,
    unitPriceCents: 1200,
    supplierKey: "capitol",
  },
  pads: {
    name: "Ceramic brake pads, front",
    partNumber: "CP-1843",
    openingQty: "1",
    reorderLevel: "2",
    unitCostCents: 4200,
    unitPriceCents: 6800,
    supplierKey: "capitol",
  },
  battery: {
    name: "Battery, group 35",
    partNumber: "B35-640",
    openingQty: "1",
    reorderLevel: "1",
    unitCostCents: 11800,
    unitPriceCents: 16900,
    supplierKey: "eastside",
  },
  brakeFluid: {
    name: "DOT 4 brake fluid",
    unit: "qt",
    openingQty: "5",
    reorderLevel: "2",
    unitCostCents: 890,
    unitPriceCents: 1500,
    supplierKey: "loneStar",
  },
  coolant: {
    name: "Coolant, 50/50",
    unit: "gal",
    openingQty: "4.5",
    reorderLevel: "2",
    unitCostCents: 1350,
    unitPriceCents: 2200,
    supplierKey: "loneStar",
  },
  sparkPlug: {
    name: "Iridium spark plug",
    partNumber: "SP-9031",
    openingQty: "4",
    reorderLevel: "8",
    unitCostCents: 780,
    unitPriceCents: 1400,
    supplierKey: "capitol",
  },
} satisfies Record<string, DemoPart>;

type DemoPartKey = keyof typeof DEMO_PARTS;

const DEMO_PURCHASES: { partKey: DemoPartKey; qty: string; dayOffset: number }[] = [
  { partKey: "oil", qty: "24", dayOffset: -4 },
  { partKey: "oilFilter", qty: "6", dayOffset: -4 },
  { partKey: "pads", qty: "2", dayOffset: -6 },
  { partKey: "sparkPlug", qty: "16", dayOffset: -21 },
  { partKey: "sparkPlug", qty: "-4", dayOffset: -18 },
];

const DEMO_USES: { jobKey: DemoJobKey; partKey: DemoPartKey; qty: string }[] = [
  { jobKey: "priyaBattery", partKey: "battery", qty: "1" },
  { jobKey: "danaBrakes", partKey: "pads", qty: "1" },
  { jobKey: "leeOil", partKey: "oil", qty: "5.7" },
  { jobKey: "leeOil", partKey: "oilFilter", qty: "1" },
];

function buildParts(): DemoRecord[] {
  return Object.entries(DEMO_PARTS).flatMap(([key, { openingQty, supplierKey, ...part }]) => [
    createDemoRecord("part", key, { ...part, supplierId: getDemoId("supplier", supplierKey) }),
    createDemoRecord("stockCount", key, {
      partId: getDemoId("part", key),
      date: getDemoDate(OPENING_DAY_OFFSET),
      countedQty: openingQty,
      adjustmentQty: openingQty,
    }),
  ]);
}

function buildPurchases(): DemoRecord[] {
  return DEMO_PURCHASES.map(({ partKey, qty, dayOffset }) =>
    createDemoRecord("purchase", `${partKey}/${dayOffset}`, {
      partId: getDemoId("part", partKey),
      supplierId: getDemoId("supplier", DEMO_PARTS[partKey].supplierKey),
      qty,
      unitCostCents: DEMO_PARTS[partKey].unitCostCents,
      date: getDemoDate(dayOffset),
    }),
  );
}

function createJobPart(jobKey: DemoJobKey, fields: Omit<JobPartData, "jobId">): DemoRecord {
  const { dayOffset, time } = DEMO_JOBS[jobKey];
  const data = { ...fields, jobId: getDemoId("job", jobKey), date: getDemoDate(dayOffset) };
  return createDemoRecord(
    "jobPart",
    `${jobKey}/${fields.name}`,
    data,
    getDemoTimestamp(dayOffset, time),
  );
}

function buildJobParts(): DemoRecord[] {
  const stockUses = DEMO_USES.map(({ jobKey, partKey, qty }) => {
    const { name, unitCostCents, unitPriceCents } = DEMO_PARTS[partKey];
    return createJobPart(jobKey, {
      partId: getDemoId("part", partKey),
      name,
      qty,
      unitCostCents,
      unitPriceCents,
    });
  });
  const rotors = createJobPart("danaBrakes", {
    name: "Front rotor",
    partNumber: "BR-3160",
    qty: "2",
    unitCostCents: 5000,
    unitPriceCents: 7400,
    supplierId: getDemoId("supplier", "capitol"),
  });
  return [...stockUses, rotors];
}

export function buildDemoInventory(): DemoRecord[] {
  return [
    ...Object.entries(DEMO_SUPPLIERS).map(([key, data]) => createDemoRecord("supplier", key, data)),
    ...buildParts(),
    ...buildPurchases(),
    ...buildJobParts(),
  ];
}
