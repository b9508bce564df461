import { CODE_GROUPS, describeTroubleCode } from "../code-descriptions";
import { isManufacturerCode } from "../code-systems";
import { isTroubleCode } from "../trouble-codes";

const describedCodes = CODE_GROUPS.flatMap(({ summaries }) => Object.keys(summaries));

describe("code descriptions", () => {
  it("describes a common code", () => {
    expect(describeTroubleCode("P0301")).toMatchObject({
      summary: "Cylinder 1 misfire",
      system: "Ignition or misfire",
    });
  });

  it.each([
    ["P0799", "Transmission fault"],
    ["P0A80", "Hybrid or electric drive fault"],
    ["P3000", "Powertrain fault"],
    ["C1201", "Chassis fault"],
    ["B0001", "Body fault"],
    ["U3003", "Module network fault"],
  ])("names the system of %s, which has no description", (code, expected) => {
    expect(describeTroubleCode(code).summary).toBe(expected);
  });

  it("describes each code once", () => {
    expect(new Set(describedCodes).size).toBe(describedCodes.length);
  });

  it("describes only generic codes", () => {
    expect(
      describedCodes.filter((code) => !isTroubleCode(code) || isManufacturerCode(code)),
    ).toEqual([]);
  });
});
