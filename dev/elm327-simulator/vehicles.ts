import type { ObdProtocol } from "@/domain/obd/adapter-responses";

export interface SimulatedEcu {
  storedCodes: string[];
  pendingCodes: string[];
  /** Undefined for an ECU that predates mode 0A. */
  permanentCodes?: string[];
  /** Bytes B, C and D of the response to 0101. */
  monitorBytes: [number, number, number];
  /** Raw bytes by parameter id, for the first stored code. */
  freezeFrame?: Record<string, number[]>;
  vin?: string;
  odometerKilometers?: number;
}

export interface SimulatedVehicle {
  protocol: ObdProtocol;
  volts: number;
  ecus: SimulatedEcu[];
}

const TRANSMISSION_ECU: SimulatedEcu = {
  storedCodes: [],
  pendingCodes: [],
  monitorBytes: [0x04, 0, 0],
};

export const SIMULATED_VEHICLES = {
  /** The demo's 2014 F-150: a stored misfire and a pending lean code. */
  pickup: {
    protocol: "can11",
    volts: 12.4,
    ecus: [
      {
        storedCodes: ["P0301"],
        pendingCodes: ["P0171"],
        permanentCodes: [],
        monitorBytes: [0x07, 0xe5, 0x04],
        freezeFrame: {
          "04": [0x8a],
          "05": [0x83],
          "06": [0x88],
          "07": [0x92],
          "0C": [0x1c, 0xc0],
          "0D": [0x3d],
          "0F": [0x40],
          "11": [0x38],
        },
        vin: "1FTFW1ETXEFA00142",
      },
      TRANSMISSION_ECU,
    ],
  },
  /** The demo's 2012 Civic: a multi-frame code list, codes in two ECUs and a permanent code. */
  compact: {
    protocol: "can29",
    volts: 11.8,
    ecus: [
      {
        storedCodes: ["P0300", "P0302", "P0420", "P1157"],
        pendingCodes: ["P0302"],
        permanentCodes: ["P0420"],
        monitorBytes: [0x07, 0xe5, 0],
        vin: "19XFB2F58CE037215",
      },
      { ...TRANSMISSION_ECU, storedCodes: ["P0741", "P0847", "U0100"] },
    ],
  },
  /** The demo's 2004 LeSabre: a legacy bus, with codes on two lines. */
  sedan: {
    protocol: "legacy",
    volts: 12.1,
    ecus: [
      {
        storedCodes: ["P0128", "P0135", "P0401", "P0442"],
        pendingCodes: [],
        monitorBytes: [0x07, 0xe5, 0x01],
        freezeFrame: { "05": [0x64], "0C": [0x0b, 0xb8] },
        vin: "1G4HP52K54U140937",
      },
    ],
  },
  /** The demo's 2021 Camry: no codes, and it reports its odometer. */
  healthy: {
    protocol: "can11",
    volts: 14.2,
    ecus: [
      {
        storedCodes: [],
        pendingCodes: [],
        permanentCodes: [],
        monitorBytes: [0x07, 0xe5, 0],
        vin: "4T1G11AK8MU552860",
        odometerKilometers: 62764.4,
      },
    ],
  },
  /** Compression-ignition monitors, and no VIN. */
  diesel: {
    protocol: "can11",
    volts: 12.6,
    ecus: [
      TRANSMISSION_ECU,
      {
        storedCodes: ["P2463"],
        pendingCodes: [],
        permanentCodes: [],
        monitorBytes: [0x0f, 0xeb, 0x40],
      },
    ],
  },
} satisfies Record<string, SimulatedVehicle>;

export type SimulatedVehicleName = keyof typeof SIMULATED_VEHICLES;
