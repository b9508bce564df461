import type { DiagnosticScanData, ReadinessMonitor } from "@/domain/entities";

import { createDemoRecord, type DemoRecord, getDemoId, getDemoTimestamp } from "./demo-record";
import { DEMO_VEHICLES } from "./vehicles";

const CONTINUOUS_MONITORS = ["misfire", "fuel_system", "components"];
const DRIVE_CYCLE_MONITORS = [
  "catalyst",
  "evaporative_system",
  "oxygen_sensor",
  "oxygen_sensor_heater",
  "egr_vvt",
];

function buildMonitors(incompleteNames: string[] = []): ReadinessMonitor[] {
  return [...CONTINUOUS_MONITORS, ...DRIVE_CYCLE_MONITORS].map((name) => ({
    name,
    ready: !incompleteNames.includes(name),
  }));
}

function buildScan(
  key: string,
  vehicleKey: "leeF150" | "joseTacoma" | "danaCrv",
  fields: Pick<DiagnosticScanData, "at" | "codes"> & Partial<DiagnosticScanData>,
): DemoRecord {
  const data: DiagnosticScanData = {
    vehicleId: getDemoId("vehicle", vehicleKey),
    vin: DEMO_VEHICLES[vehicleKey].vin,
    pendingCodes: [],
    permanentCodes: [],
    checkEngineLightOn: fields.codes.length > 0,
    readinessMonitors: buildMonitors(),
    voltage: "12.6",
    enteredManually: false,
    afterClearingCodes: false,
    ...fields,
  };
  return createDemoRecord("diagnosticScan", key, data, fields.at);
}

export function buildDemoScans(): DemoRecord[] {
  const batteryJobId = getDemoId("job", "leeBattery");
  return [
    buildScan("leeLowVoltage", "leeF150", {
      at: getDemoTimestamp(-116, "16:05"),
      jobId: batteryJobId,
      codes: ["P0562"],
      voltage: "11.6",
      odometer: 138020,
    }),
    buildScan("leeCleared", "leeF150", {
      at: getDemoTimestamp(-116, "16:45"),
      jobId: batteryJobId,
      codes: [],
      readinessMonitors: buildMonitors(DRIVE_CYCLE_MONITORS),
      afterClearingCodes: true,
    }),
    buildScan("leeMisfire", "leeF150", {
      // Not a fixed hour, which could be later than a scan made in the preview.
      at: new Date().toISOString(),
      codes: ["P0301"],
      pendingCodes: ["P0171"],
      voltage: "12.4",
      readinessMonitors: buildMonitors(["evaporative_system"]),
      freezeFrame: {
        troubleCode: "P0301",
        readings: [
          { pid: "0C", value: 1840 },
          { pid: "0D", value: 61 },
          { pid: "04", value: 54.12 },
          { pid: "05", value: 91 },
          { pid: "06", value: 6.25 },
          { pid: "07", value: 14.06 },
        ],
      },
    }),
    buildScan("joseVaporLeak", "joseTacoma", {
      at: getDemoTimestamp(-12, "10:20"),
      codes: ["P0456"],
    }),
    buildScan("danaNoCodes", "danaCrv", { at: getDemoTimestamp(-95, "09:40"), codes: [] }),
  ];
}
