import { DEFAULT_SETTINGS } from "@/domain/settings";
import { buildLineItem } from "@test/builders/documents";

import {
  calculateLineMarginPercent,
  createLineItem,
  formatLineItemDetail,
  formatTaxLabel,
  groupLinesByVehicle,
} from "../line-items";

describe("createLineItem", () => {
  it.each([
    ["labor", false],
    ["part", true],
    ["fee", true],
  ])("takes the tax treatment of a %s line from the settings", (kind, expectedTaxable) => {
    const tax = { taxRate: "8", laborTaxable: false, feesTaxable: true };

    expect(createLineItem(kind, { ...DEFAULT_SETTINGS, tax }).taxable).toBe(expectedTaxable);
  });

  it("prices labor at the hourly rate", () => {
    const pricing = { ...DEFAULT_SETTINGS.pricing, hourlyRateCents: 9500 };

    expect(createLineItem("labor", { ...DEFAULT_SETTINGS, pricing }).unitPriceCents).toBe(9500);
  });

  it("gives labor no cost without an hourly cost", () => {
    const pricing = { ...DEFAULT_SETTINGS.pricing, hourlyRateCents: 9500 };

    expect(createLineItem("labor", { ...DEFAULT_SETTINGS, pricing }).unitCostCents).toBe(0);
  });
});

describe("calculateLineMarginPercent", () => {
  it("has no value for a line without a cost", () => {
    expect(calculateLineMarginPercent({ unitPriceCents: 2800, unitCostCents: 0 })).toBeNull();
  });
});

describe("formatLineItemDetail", () => {
  it.each([
    [{ kind: "labor", qty: "1.5" }, "Labor · 1.5 h × $95.00"],
    [{ kind: "labor", minutes: 50 }, "Labor · 50m at $95.00/h"],
    [{ kind: "part", qty: "2" }, "Part · 2 × $95.00"],
    [{ kind: "fee", qty: "1" }, "Fee"],
  ])("formats %j as %s", (fields, expectedText) => {
    expect(formatLineItemDetail(buildLineItem({ ...fields, unitPriceCents: 9500 }))).toBe(
      expectedText,
    );
  });
});

describe("formatTaxLabel", () => {
  function formatLabel(secondLine) {
    const lineItems = [buildLineItem({ kind: "part", taxable: true }), buildLineItem(secondLine)];
    return formatTaxLabel({ lineItems, taxRate: "8.25", taxExempt: false });
  }

  it("names the only kind that is taxed", () => {
    expect(formatLabel({ kind: "labor", taxable: false })).toBe("Tax on parts (8.25%)");
  });

  it("names no kind when only some of its lines are taxed", () => {
    expect(formatLabel({ kind: "part", taxable: false })).toBe("Tax (8.25%)");
  });
});

describe("groupLinesByVehicle", () => {
  const vans = ["van1", "van2"].map((vehicleId) => ({
    vehicleId,
    year: 2020,
    make: "Ford",
    model: "Transit",
  }));
  const lineItems = [undefined, "van2", "van1", "removedVan", "van1"].map((vehicleId) =>
    buildLineItem({ vehicleId, unitPriceCents: 1000 }),
  );

  it("orders groups by vehicle, with the unassigned lines last", () => {
    expect(groupLinesByVehicle(lineItems, vans)).toMatchObject([
      { vehicle: vans[0], entries: [{ index: 2 }, { index: 4 }], subtotalCents: 2000 },
      { vehicle: vans[1], entries: [{ index: 1 }], subtotalCents: 1000 },
      { vehicle: undefined, entries: [{ index: 0 }, { index: 3 }], subtotalCents: 2000 },
    ]);
  });

  it("keeps the lines of a one-vehicle document together", () => {
    expect(groupLinesByVehicle(lineItems, [vans[0]])).toMatchObject([
      { vehicle: undefined, subtotalCents: 5000 },
    ]);
  });
});
