/** The code ranges of SAE J2012. The first match applies. */
const SYSTEM_PATTERNS: [RegExp, string][] = [
  [/^P[012]0/, "Fuel, air and emissions"],
  [/^P[012][12]/, "Fuel and air"],
  [/^P[012]3/, "Ignition or misfire"],
  [/^P[012]4/, "Emission control"],
  [/^P[01]5/, "Speed, idle and auxiliary input"],
  [/^P25/, "Auxiliary input"],
  [/^P[012]6/, "Computer and output"],
  [/^(P[01][789]|P2[78])/, "Transmission"],
  [/^P0[A-E]/, "Hybrid or electric drive"],
  [/^P2A/, "Fuel and air"],
  [/^P34/, "Cylinder deactivation"],
  [/^C/, "Chassis"],
  [/^B/, "Body"],
  [/^U/, "Module network"],
];

export function getCodeSystem(code: string): string {
  const [, system = "Powertrain"] = SYSTEM_PATTERNS.find(([pattern]) => pattern.test(code)) ?? [];
  return system;
}

/** True if the meaning of `code` depends on the vehicle's make. */
export function isManufacturerCode(code: string): boolean {
  return /^(P1|P3[0-3]|[CBU][12])/.test(code);
}
