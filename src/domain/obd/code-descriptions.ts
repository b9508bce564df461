import { getCodeSystem, isManufacturerCode } from "./code-systems";
import { AIR_CODES } from "./descriptions/air";
import { ELECTRICAL_CODES } from "./descriptions/electrical";
import { EMISSIONS_CODES } from "./descriptions/emissions";
import { ENGINE_CODES } from "./descriptions/engine";
import { FUEL_CODES } from "./descriptions/fuel";
import { IGNITION_CODES } from "./descriptions/ignition";
import { OXYGEN_SENSOR_CODES } from "./descriptions/oxygen-sensors";
import { TRANSMISSION_CODES } from "./descriptions/transmission";

interface CodeDescription {
  /** Names only the system for a code that has no description. */
  summary: string;
  system: string;
  isManufacturerSpecific: boolean;
  /** Empty for a code that has no description. */
  checks: readonly string[];
}

export const CODE_GROUPS = [
  ...AIR_CODES,
  ...ELECTRICAL_CODES,
  ...EMISSIONS_CODES,
  ...ENGINE_CODES,
  ...FUEL_CODES,
  ...IGNITION_CODES,
  ...OXYGEN_SENSOR_CODES,
  ...TRANSMISSION_CODES,
];

export function describeTroubleCode(code: string): CodeDescription {
  const group = CODE_GROUPS.find(({ summaries }) => code in summaries);
  const system = getCodeSystem(code);
  return {
    summary: group?.summaries[code] ?? `${system} fault`,
    system,
    isManufacturerSpecific: isManufacturerCode(code),
    checks: group?.checks ?? [],
  };
}
