import { clientSchema, toClientFormValues } from "../client-schema";

function parseClient(overrides) {
  return clientSchema.safeParse({ ...toClientFormValues({ name: "Dana Ruiz" }), ...overrides });
}

function getInvalidFields(overrides) {
  return Object.keys(parseClient(overrides).error.flatten().fieldErrors);
}

describe("clientSchema", () => {
  it("needs only a name", () => {
    expect(parseClient({}).data).toEqual({
      name: "Dana Ruiz",
      type: "individual",
      taxExempt: false,
      notes: "",
    });
  });

  it("requires a tax ID from a tax-exempt client", () => {
    expect(getInvalidFields({ taxExempt: true, taxId: "  " })).toEqual(["taxId"]);
  });

  it("reports every invalid field at once", () => {
    expect(getInvalidFields({ name: "", email: "dana@", taxExempt: true })).toEqual([
      "name",
      "email",
      "taxId",
    ]);
  });
});
