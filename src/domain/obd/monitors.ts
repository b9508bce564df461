import type { ReadinessMonitor } from "@/domain/entities";
import { groupBy, sumBy } from "@/utils/collections";

import { isBitSet } from "./bytes";
import type { ResponseFormat } from "./frames";
import { parseFixedPayloads } from "./payloads";

export const MONITOR_STATUS_REQUEST = "0101";

export interface MonitorStatus {
  checkEngineLightOn: boolean;
  storedCodeCount: number;
  /** Only the monitors that the vehicle supports. */
  monitors: ReadinessMonitor[];
}

const MONITOR_LABELS: Partial<Record<string, string>> = {
  misfire: "Misfire",
  fuel_system: "Fuel system",
  components: "Components",
  catalyst: "Catalyst",
  heated_catalyst: "Heated catalyst",
  evaporative_system: "Evaporative system",
  secondary_air: "Secondary air",
  refrigerant: "A/C refrigerant",
  oxygen_sensor: "Oxygen sensor",
  oxygen_sensor_heater: "Oxygen sensor heater",
  egr_vvt: "EGR and valve timing",
  nmhc_catalyst: "Oxidation catalyst",
  nox_aftertreatment: "NOx aftertreatment",
  boost_pressure: "Boost pressure",
  exhaust_gas_sensor: "Exhaust gas sensor",
  particulate_filter: "Particulate filter",
};

// Monitor names by bit index. A reserved bit is undefined.
const CONTINUOUS_MONITORS = ["misfire", "fuel_system", "components"];
const SPARK_IGNITION_MONITORS = [
  "catalyst",
  "heated_catalyst",
  "evaporative_system",
  "secondary_air",
  "refrigerant",
  "oxygen_sensor",
  "oxygen_sensor_heater",
  "egr_vvt",
];
const COMPRESSION_IGNITION_MONITORS = [
  "nmhc_catalyst",
  "nox_aftertreatment",
  undefined,
  "boost_pressure",
  undefined,
  "exhaust_gas_sensor",
  "particulate_filter",
  "egr_vvt",
];

const CHECK_ENGINE_LIGHT_BIT = 7;
const COMPRESSION_IGNITION_BIT = 3;

export function getMonitorLabel(name: string): string {
  return MONITOR_LABELS[name] ?? name;
}

function decodeMonitorBits(
  names: (string | undefined)[],
  supportedBits: number,
  incompleteBits: number,
): ReadinessMonitor[] {
  return names.flatMap((name, bitIndex) =>
    name && isBitSet(supportedBits, bitIndex)
      ? [{ name, ready: !isBitSet(incompleteBits, bitIndex) }]
      : [],
  );
}

function decodeMonitors([, flags, supportedBits, incompleteBits]: number[]): ReadinessMonitor[] {
  const engineMonitors = isBitSet(flags, COMPRESSION_IGNITION_BIT)
    ? COMPRESSION_IGNITION_MONITORS
    : SPARK_IGNITION_MONITORS;
  return [
    ...decodeMonitorBits(CONTINUOUS_MONITORS, flags, flags >> 4),
    ...decodeMonitorBits(engineMonitors, supportedBits, incompleteBits),
  ];
}

/** Merges the status of all ECUs. A monitor is ready when each ECU that runs it has completed it. */
export function parseMonitorStatus(response: string, format: ResponseFormat): MonitorStatus {
  const payloads = parseFixedPayloads(response, MONITOR_STATUS_REQUEST, format, 4);
  const reportsByName = groupBy(payloads.flatMap(decodeMonitors), ({ name }) => name);
  return {
    checkEngineLightOn: payloads.some(([status]) => isBitSet(status, CHECK_ENGINE_LIGHT_BIT)),
    storedCodeCount: sumBy(payloads, ([status]) => status & 0x7f),
    monitors: [...reportsByName].map(([name, reports]) => ({
      name,
      ready: reports.every(({ ready }) => ready),
    })),
  };
}
