import { invoiceSchema } from "../invoice-schema";
import { quoteSchema } from "../quote-schema";

const values = {
  clientId: "client-1",
  vehicleIds: [],
  lineItems: [{ kind: "fee", description: "Trip fee", unitPriceCents: 2500 }],
  taxRate: "0",
  poNumber: "",
  notes: "",
  issuedAt: "2027-01-08",
};

describe.each([
  ["an invoice", invoiceSchema, { ...values, dueAt: "2027-01-08" }],
  ["a quote", quoteSchema, { ...values, title: "", expiresAt: "2027-01-08" }],
])("the discount of %s", (_, schema, formValues) => {
  it("may equal the subtotal", () => {
    expect(schema.parse({ ...formValues, discountCents: "25" }).discountCents).toBe(2500);
  });

  it("may not exceed the subtotal", () => {
    const { error } = schema.safeParse({ ...formValues, discountCents: "25.01" });

    expect(error.issues).toMatchObject([
      { path: ["discountCents"], message: "Enter no more than the subtotal." },
    ]);
  });
});
