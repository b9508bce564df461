import { parseProtocol, parseVoltage } from "../adapter-responses";

describe("parseProtocol", () => {
  it.each([
    ["A1", "legacy"],
    ["4", "legacy"],
    ["A8", "can11"],
    ["9", "can29"],
  ])("maps %s to %s", (number, expected) => {
    expect(parseProtocol(`${number}\r>`)).toBe(expected);
  });

  it("rejects the heavy-truck protocol", () => {
    expect(() => parseProtocol("AA\r>")).toThrow("not an OBD2 protocol");
  });
});

describe("parseVoltage", () => {
  it("reads the voltage after an echo", () => {
    expect(parseVoltage("AT RV\r11.9V\r>")).toBe(11.9);
  });
});
