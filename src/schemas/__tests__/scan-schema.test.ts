import { buildDiagnosticScan } from "@test/builders/diagnostics";

import { applyScanForm, scanSchema, toScanFormValues } from "../scan-schema";

const SCAN = buildDiagnosticScan({
  at: "2025-03-04T18:20:45.123Z",
  codes: ["P0301"],
  pendingCodes: [],
  vin: "1HGCM82633A004352",
});

function parseForm(changes = {}) {
  return scanSchema.safeParse({ ...toScanFormValues(SCAN), ...changes });
}

describe("scanSchema", () => {
  it("reads codes in any case and with any separator, once each", () => {
    expect(parseForm({ codes: " p0301,U0100; P0301\nb1a2f." }).data.codes).toEqual([
      "P0301",
      "U0100",
      "B1A2F",
    ]);
  });

  it("reads the letter O as a zero", () => {
    expect(parseForm({ codes: "PO42O" }).data.codes).toEqual(["P0420"]);
  });

  it("names the text that is not a code", () => {
    expect(parseForm({ codes: "P0301 P042" }).error.issues[0].message).toMatch(/^P042 isn't/);
  });

  it("rejects a future date", () => {
    expect(parseForm({ date: "2999-01-01" }).error.issues[0].path).toEqual(["date"]);
  });

  it("changes nothing when no field is edited", () => {
    expect(applyScanForm(SCAN, parseForm().data)).toEqual(SCAN);
  });
});
