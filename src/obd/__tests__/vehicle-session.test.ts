import fc from "fast-check";

import { createStandInBluetooth, SIMULATED_ADAPTER } from "@dev/stand-ins/stand-in-bluetooth";

import { openCommandChannel } from "../command-channel";
import { readVehicleReport, startVehicleSession } from "../vehicle-session";

/** `responses` lists, by command, what to return before the simulator's own response. */
async function scanVehicle(vehicle, { fault, chunkSizes = [20], responses = {} } = {}) {
  const bluetooth = createStandInBluetooth();
  bluetooth.setVehicle(vehicle);
  bluetooth.setFault(fault);
  bluetooth.setChunkSizes(chunkSizes);
  const channel = await openCommandChannel(bluetooth, SIMULATED_ADAPTER.id);
  const sendCommand = async (command) =>
    responses[command]?.shift() ?? channel.sendCommand(command);
  return readVehicleReport(await startVehicleSession({ ...channel, sendCommand }));
}

describe("readVehicleReport", () => {
  it("reads a vehicle on 11-bit CAN", async () => {
    expect(await scanVehicle("pickup")).toMatchObject({
      codes: ["P0301"],
      pendingCodes: ["P0171"],
      permanentCodes: [],
      checkEngineLightOn: true,
      vin: "1FTFW1ETXEFA00142",
      voltage: "12.4",
      odometer: undefined,
    });
  });

  it("reads a vehicle on a legacy bus", async () => {
    expect(await scanVehicle("sedan")).toMatchObject({
      codes: ["P0128", "P0135", "P0401", "P0442"],
      permanentCodes: undefined,
      vin: "1G4HP52K54U140937",
    });
  });

  it("reads the freeze frame values that the vehicle has", async () => {
    expect((await scanVehicle("sedan")).freezeFrame).toEqual({
      troubleCode: "P0128",
      readings: [
        { pid: "0C", value: 750 },
        { pid: "05", value: 60 },
      ],
    });
  });

  it("converts the odometer to miles", async () => {
    expect((await scanVehicle("healthy")).odometer).toBe(39000);
  });

  it.each(["compact", "sedan", "diesel"])("reads the same %s without headers", async (name) => {
    expect(await scanVehicle(name, { fault: "noHeaders" })).toEqual(await scanVehicle(name));
  });

  it("repeats a request whose response is damaged", async () => {
    const report = await scanVehicle("pickup", { responses: { "03": ["7E8 04 4\r>"] } });

    expect(report.codes).toEqual(["P0301"]);
  });

  it("rejects an empty list when the status counts a code", async () => {
    const scan = scanVehicle("pickup", { responses: { "03": ["7E9 02 43 00\r>"] } });

    await expect(scan).rejects.toThrow("storedCodeCount is 1");
  });

  it("rejects NO DATA from a legacy vehicle whose status counts codes", async () => {
    const scan = scanVehicle("sedan", { responses: { "03": ["NO DATA\r>"] } });

    await expect(scan).rejects.toThrow("storedCodeCount is 4");
  });

  it("leaves pending codes undefined when their read fails", async () => {
    const report = await scanVehicle("pickup", { responses: { "07": ["CAN ERROR\r>"] } });

    expect(report.pendingCodes).toBeUndefined();
  });
});

describe("properties", () => {
  const options = { seed: 327, numRuns: 200 };
  const code = fc.stringMatching(/^[PCBU][0-3][0-9A-F]{2}[1-9A-F]$/);
  const ecu = fc.record({
    storedCodes: fc.uniqueArray(code, { maxLength: 70, size: "max" }),
    pendingCodes: fc.uniqueArray(code, { maxLength: 4 }),
    monitorBytes: fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)),
  });
  const chunkSizeLists = fc.array(fc.integer({ min: 1, max: 64 }), { minLength: 1 });

  it("gives the same report for any chunking", async () => {
    const names = fc.constantFrom("pickup", "compact", "sedan", "healthy", "diesel");
    await fc.assert(
      fc.asyncProperty(names, chunkSizeLists, async (name, chunkSizes) => {
        expect(await scanVehicle(name, { chunkSizes })).toEqual(await scanVehicle(name));
      }),
      options,
    );
  });

  it("reads exactly the codes that any set of ECUs stores", async () => {
    const protocols = fc.constantFrom("legacy", "can11", "can29");
    await fc.assert(
      fc.asyncProperty(
        protocols,
        fc.array(ecu, { minLength: 1, maxLength: 3 }),
        chunkSizeLists,
        async (protocol, ecus, chunkSizes) => {
          const { codes } = await scanVehicle({ protocol, ecus, volts: 12 }, { chunkSizes });
          expect(codes).toEqual(
            [...new Set(ecus.flatMap(({ storedCodes }) => storedCodes))].sort(),
          );
        },
      ),
      options,
    );
  });

  it("rejects arbitrary text in place of the stored codes", async () => {
    const names = fc.constantFrom("healthy", "compact", "sedan");
    await fc.assert(
      fc.asyncProperty(names, fc.string({ unit: "binary-ascii" }), async (name, text) => {
        const scan = scanVehicle(name, { responses: { "03": [`${text}\r>`, `${text}\r>`] } });
        await expect(scan).rejects.toMatchObject({ name: "ObdError" });
      }),
      options,
    );
  });
});
