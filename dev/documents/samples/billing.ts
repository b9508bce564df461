import {
  type InvoiceDocumentData,
  renderInvoiceDocument,
} from "@/documents/billing/invoice-document";
import { renderQuoteDocument } from "@/documents/billing/quote-document";
import { calculateInvoiceBalance } from "@/domain/billing/invoice-balance";
import { calculateDocumentTotals } from "@/domain/document-totals";
import type {
  DocumentContent,
  InvoiceData,
  LineItem,
  PaymentData,
  PhotoData,
  QuoteApprovalData,
  QuoteData,
  VehicleSnapshot,
} from "@/domain/entities";
import { DEMO_TERMS } from "@dev/demo/settings";

import { type DocumentSample, SAMPLE_BUSINESS } from "../sample";
import { renderSampleSignature } from "../sample-images";

const TIMESTAMP = "2027-01-06T16:42:00.000Z";
const LONG_NAME = "Hill Country Consolidated Plumbing, Heating & Air Conditioning";

function buildLine(
  kind: LineItem["kind"],
  description: string,
  unitPriceCents: number,
  overrides: Partial<LineItem> = {},
): LineItem {
  return {
    kind,
    description,
    unitPriceCents,
    unitCostCents: 0,
    taxable: kind === "part",
    ...overrides,
  };
}

function buildContent(overrides: Partial<DocumentContent> = {}): DocumentContent {
  const content = {
    business: SAMPLE_BUSINESS,
    billTo: {
      name: "Dana Ruiz",
      address: "1408 Maple Ave, Austin, TX 78702",
      phone: "(512) 555-0142",
      email: "dana.ruiz@example.com",
    },
    vehicles: [
      {
        vehicleId: "cr-v",
        year: 2019,
        make: "Honda",
        model: "CR-V",
        vin: "2HKRW2H59KH604217",
        plate: "KLM-4821",
        odometer: 61204,
      },
    ],
    lineItems: [
      buildLine("labor", "Replace front pads and rotors", 12000, { qty: "1.5" }),
      buildLine("labor", "Flush brake fluid", 9500, { minutes: 50 }),
      buildLine("part", "Ceramic pad set", 7200, { partCondition: "new", partNumber: "BP-1086" }),
      buildLine("part", 'Front rotor, 12.6"', 7400, { qty: "2", partCondition: "new" }),
      buildLine("fee", "Service call", 2800),
    ],
    taxRate: "8.25",
    taxExempt: false,
    discountCents: 0,
    notes: "Rear pads are at 5 mm. Check them at the next oil change.",
    ...DEMO_TERMS,
    ...overrides,
  };
  return {
    ...content,
    ...calculateDocumentTotals({ ...content, taxRatePercent: content.taxRate }),
  };
}

function buildInvoiceSample(
  name: string,
  overrides: Partial<InvoiceData>,
  { payments = [], approvals = [], photos = [] }: Partial<InvoiceDocumentData> = {},
): DocumentSample {
  const invoice: InvoiceData = {
    ...buildContent(overrides),
    number: "INV-01043",
    clientId: "client",
    quoteIds: [],
    issuedAt: "2027-01-08",
    dueAt: "2027-01-08",
    status: "sent",
    ...overrides,
  };
  const balance = calculateInvoiceBalance(invoice, payments);
  return {
    name,
    render: () => renderInvoiceDocument({ invoice, balance, payments, approvals, photos }),
  };
}

const quote: QuoteData = {
  ...buildContent(),
  number: "Q-00218",
  title: "Front brakes",
  clientId: "client",
  issuedAt: "2027-01-06",
  expiresAt: "2027-02-05",
  status: "sent",
};

const phoneApproval: QuoteApprovalData = {
  quoteId: "quote",
  quote,
  method: "phone",
  signerName: "Dana Ruiz",
  signedAt: TIMESTAMP,
  amountCents: quote.totalCents,
};
const signedApproval: QuoteApprovalData = {
  ...phoneApproval,
  method: "signature",
  signaturePng: renderSampleSignature(),
};

const deposit: PaymentData = {
  quoteId: "quote",
  amountCents: 15000,
  method: "cash",
  date: "2027-01-06",
};
const finalPayment: PaymentData = {
  amountCents: quote.totalCents - deposit.amountCents,
  method: "check",
  reference: "2207",
  date: "2027-01-08",
};

const photos = (["before", "after", "other"] as const).map((kind): PhotoData => ({
  kind,
  jobId: "job",
  remoteId: kind === "after" ? "newRotor" : "wornRotor",
  takenAt: TIMESTAMP,
  caption: "Front left rotor",
}));

const fleetVehicles = Array.from({ length: 12 }, (_, index): VehicleSnapshot => ({
  vehicleId: `van-${index}`,
  year: 2018 + (index % 5),
  make: "Ford",
  model: "Transit 250",
  vin: `1FTBR1C82MKA${41200 + index * 37}`,
  plate: `HBR-${2040 + index}`,
  unitNumber: String(index + 1),
  odometer: 48210 + index * 6173,
}));

const fleetLines = fleetVehicles.flatMap(({ vehicleId }) => [
  buildLine("labor", "Oil change and 30-point check", 12000, { vehicleId, minutes: 40 }),
  buildLine("labor", "Rotate tires", 12000, { vehicleId, minutes: 20 }),
  buildLine("part", "5W-30 synthetic oil, quart", 950, {
    vehicleId,
    qty: "6.2",
    partCondition: "new",
  }),
  buildLine("part", "Oil filter", 1400, { vehicleId, partCondition: "new", partNumber: "FL-500S" }),
  buildLine("fee", "Oil disposal", 400, { vehicleId }),
]);

export const samples: DocumentSample[] = [
  buildInvoiceSample("invoice", {}, { payments: [deposit], approvals: [signedApproval] }),
  buildInvoiceSample(
    "invoice-paid",
    {},
    { payments: [deposit, finalPayment], approvals: [phoneApproval], photos },
  ),
  buildInvoiceSample("invoice-void", {
    status: "void",
    business: { name: SAMPLE_BUSINESS.name },
    billTo: { name: "Dana Ruiz" },
    vehicles: [],
    notes: undefined,
    warranty: undefined,
  }),
  buildInvoiceSample("invoice-fleet", {
    billTo: {
      name: "Pat Nguyen",
      company: "Harbor Plumbing",
      address: "77 Industrial Blvd, Austin, TX 78745",
      taxId: "74-2201938",
    },
    vehicles: fleetVehicles,
    lineItems: fleetLines,
    taxExempt: true,
    discountCents: 15000,
    poNumber: "7690",
    dueAt: "2027-02-07",
  }),
  buildInvoiceSample(
    "invoice-long-values",
    {
      number: "HILLCTRY--99999999",
      business: {
        ...SAMPLE_BUSINESS,
        name: "Ortega & Sons Mobile Diesel, Hydraulic and Heavy Truck Repair",
      },
      billTo: {
        name: "Maximiliana Featherstonehaugh-O'Brien",
        company: LONG_NAME,
        email: "accounts.payable.department@hill-country-consolidated.example",
      },
      vehicles: fleetVehicles.slice(0, 2),
      lineItems: [
        buildLine("part", `Pads <worn> & 17" rotors for ${LONG_NAME}`, 123456789, {
          partCondition: "rebuilt",
        }),
        buildLine("fee", "X".repeat(120), 100),
      ],
      poNumber: "PO-2027-000000184467-REV-B-AUSTIN",
    },
    {
      payments: [
        { ...finalPayment, reference: LONG_NAME },
        { ...finalPayment, amountCents: -5000, creditCents: 5000 },
      ],
      approvals: [signedApproval, phoneApproval],
    },
  ),
  { name: "quote", render: () => renderQuoteDocument({ quote, photos: [] }) },
  {
    name: "quote-approved",
    render: () => renderQuoteDocument({ quote, approval: signedApproval, photos: [] }),
  },
];
