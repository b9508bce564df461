import { buildStarterBlueprints } from "@/domain/jobs/starter-blueprints";
import { DEFAULT_SETTINGS } from "@/domain/settings";

import type { DemoRecord } from "./demo-record";

export function buildDemoBlueprints(): DemoRecord[] {
  const pricing = { ...DEFAULT_SETTINGS.pricing, hourlyRateCents: 12000 };
  const starters = buildStarterBlueprints({ ...DEFAULT_SETTINGS, pricing });
  return starters.map((starter) => ({ entity: "blueprint", ...starter }));
}
