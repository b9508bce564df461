import type { DocumentData } from "@/domain/billing/documents";
import { calculateDocumentTotals } from "@/domain/document-totals";
import type { EntityData, EntityName } from "@/domain/records";
import type { AccountContent } from "@dev/demo/demo-account";
import { buildDemoBusiness } from "@dev/demo/demo-business";
import { buildPartLine } from "@dev/demo/line-items";

const LONG_NAME_LENGTH = 60;
const NAME_PADDING = " Featherstonehaugh-Cholmondeley of Greater Travis County";
const LARGE_AMOUNT_CENTS = 123_456_789;

function padName(name: string): string {
  return name.padEnd(LONG_NAME_LENGTH, NAME_PADDING).trim();
}

function enlargeDocument(data: DocumentData): Partial<DocumentData> {
  const largeLine = buildPartLine(padName("Long block"), "1", LARGE_AMOUNT_CENTS, 900_000);
  const lineItems = [largeLine, ...data.lineItems];
  return {
    lineItems,
    billTo: data.billTo && { ...data.billTo, name: padName(data.billTo.name) },
    ...calculateDocumentTotals({ ...data, lineItems, taxRatePercent: data.taxRate }),
  };
}

const overrideBuilders: {
  [Entity in EntityName]?: (data: EntityData<Entity>) => Partial<EntityData<Entity>>;
} = {
  appointment: ({ title = "Estimate" }) => ({ title: padName(title) }),
  blueprint: ({ title }) => ({ title: padName(title) }),
  client: ({ name }) => ({ name: padName(name) }),
  expense: () => ({ amountCents: LARGE_AMOUNT_CENTS }),
  invoice: enlargeDocument,
  job: ({ title }) => ({ title: padName(title), budgetCents: LARGE_AMOUNT_CENTS }),
  part: ({ name }) => ({ name: padName(name) }),
  payment: () => ({ amountCents: LARGE_AMOUNT_CENTS, creditCents: undefined }),
  quote: enlargeDocument,
  supplier: ({ name }) => ({ name: padName(name) }),
  vehicle: ({ model }) => ({ model: `${model} High Roof Extended Cargo`, plate: "WWWW-8888" }),
};

function applyOverrides<Entity extends EntityName>(
  entity: Entity,
  data: EntityData<Entity>,
): EntityData<Entity> {
  return { ...data, ...overrideBuilders[entity]?.(data) };
}

/** The demo business with 60-character names and amounts over a million dollars. */
export function buildStressBusiness(): AccountContent {
  const { records, nextNumbers } = buildDemoBusiness();
  return {
    nextNumbers,
    records: records.map((record) => ({
      ...record,
      data: applyOverrides(record.entity, record.data),
    })),
  };
}
