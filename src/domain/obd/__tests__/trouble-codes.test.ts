import fc from "fast-check";

import { ObdError } from "../obd-error";
import { parseTroubleCodes } from "../trouble-codes";

const PROPERTY_OPTIONS = { seed: 327, numRuns: 500 };

function parseLines(lines, protocol = "can11", options = {}) {
  return parseTroubleCodes(`${lines.join("\r")}\r\r>`, { mode: "03", protocol, ...options });
}

describe("parseTroubleCodes", () => {
  it("decodes the letter from the top two bits", () => {
    expect(parseLines(["7E8 10 0A 43 04 04 20 40 35", "7E8 21 93 42 C1 00 AA AA AA"])).toEqual([
      "B1342",
      "C0035",
      "P0420",
      "U0100",
    ]);
  });

  it("returns no codes when every ECU reports none", () => {
    expect(parseLines(["7E8 02 43 00", "7E9 02 43 00"])).toEqual([]);
  });

  it("lists a code that two ECUs report once", () => {
    expect(parseLines(["7E8 04 43 01 07 00", "7E9 06 43 02 07 00 07 41"])).toEqual([
      "P0700",
      "P0741",
    ]);
  });

  it("reassembles the interleaved frames of two ECUs", () => {
    const lines = [
      "18DAF1101008430303000301",
      "18DAF1181008430307150720",
      "18DAF110210302",
      "18DAF118210730",
    ];

    expect(parseLines(lines, "can29")).toEqual([
      "P0300",
      "P0301",
      "P0302",
      "P0715",
      "P0720",
      "P0730",
    ]);
  });

  it("drops the padding and check byte of legacy lines", () => {
    const lines = ["48 6B 10 43 01 28 01 35 04 01 6A", "48 6B 10 43 04 42 00 00 00 00 4C"];

    expect(parseLines(lines, "legacy")).toEqual(["P0128", "P0135", "P0401", "P0442"]);
  });

  it("reads a multi-frame message without headers", () => {
    const lines = ["008", "0: 43 03 01 71 01 74", "1: 04 55 00 00 00 00 00"];

    expect(parseLines(lines, "can11", { hasHeaders: false })).toEqual(["P0171", "P0174", "P0455"]);
  });

  it.each([
    ["an echo", "03"],
    ["a progress message", "SEARCHING..."],
    ["a stray OK", "OK"],
    ["a NUL byte", "\0"],
    ["an answer to another mode", "7E9 03 41 0D 00"],
    ["an ECU that lacks the mode", "7E9 03 7F 03 11"],
    ["a response-pending notice", "7E8 03 7F 03 78"],
  ])("ignores %s", (_name, line) => {
    expect(parseLines([line, "7E8 04 43 01 04 20"])).toEqual(["P0420"]);
  });

  it.each([
    "?",
    "NO DATA",
    "UNABLE TO CONNECT",
    "BUS INIT: ...ERROR",
    "CAN ERROR",
    "BUS BUSY",
    "BUFFER FULL",
    "STOPPED",
    "<DATA ERROR",
    "LV RESET",
  ])("throws on %s, even after an empty list", (line) => {
    expect(() => parseLines(["7E9 02 43 00", line])).toThrow(line);
  });

  it.each([
    ["a missing consecutive frame", ["7E8 10 08 43 03 03 00 03 01"]],
    ["a frame out of sequence", ["7E8 10 08 43 03 03 00 03 01", "7E8 22 03 02"]],
    ["a count that differs from the list", ["7E8 04 43 02 04 20"]],
    ["a refusal by one ECU", ["7E8 03 7F 03 22", "7E9 02 43 00"]],
    ["a pending response that never arrives", ["7E8 03 7F 03 78", "7E9 02 43 00"]],
    ["only an answer to another mode", ["7E8 02 47 00"]],
    ["an empty response", []],
  ])("throws on %s", (_name, lines) => {
    expect(() => parseLines(lines)).toThrow(ObdError);
  });

  it("throws on a response that has no prompt yet", () => {
    expect(() => parseTroubleCodes("7E9 02 43 00\r", { mode: "03", protocol: "can11" })).toThrow(
      "no prompt",
    );
  });

  it("throws on arbitrary text", () => {
    const text = fc.oneof(
      fc.string({ unit: "binary-ascii" }),
      fc.string({ unit: fc.constantFrom(..."0123456789ABCDEF \r"), maxLength: 60, size: "max" }),
    );
    fc.assert(
      fc.property(text, fc.constantFrom("legacy", "can11", "can29"), (line, protocol) => {
        expect(() => parseLines([line], protocol)).toThrow(ObdError);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ["can11", "7E80443010300"],
    ["can29", "18DAF1100443010300"],
    ["legacy", "486B104303000000000009"],
  ])("throws when a %s line loses any run of characters", (protocol, line) => {
    fc.assert(
      fc.property(
        fc.nat(line.length - 1),
        fc.integer({ min: 1, max: line.length }),
        (start, length) => {
          const damagedLine = line.slice(0, start) + line.slice(start + length);
          expect(() => parseLines([damagedLine], protocol)).toThrow(ObdError);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
