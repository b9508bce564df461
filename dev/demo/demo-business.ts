import { buildDemoBilling } from "./billing";
import { buildDemoClients } from "./clients";
import type { DemoRecord } from "./demo-record";
import { buildDemoJobs } from "./jobs";
import { buildDemoVehicles } from "./vehicles";

export function buildDemoBusiness(): DemoRecord[] {
  return [...buildDemoClients(), ...buildDemoVehicles(), ...buildDemoJobs(), ...buildDemoBilling()];
}
