import { buildStarterBlueprints } from "@/domain/jobs/starter-blueprints";
import { DEFAULT_SETTINGS } from "@/domain/settings";

import type { DemoRecord } from "./demo-record";
import { DEMO_HOURLY_RATE_CENTS } from "./settings";

export function buildDemoBlueprints(): DemoRecord[] {
  const pricing = { ...DEFAULT_SETTINGS.pricing, hourlyRateCents: DEMO_HOURLY_RATE_CENTS };
  const starters = buildStarterBlueprints({ ...DEFAULT_SETTINGS, pricing });
  return starters.map((starter) => ({ entity: "blueprint", ...starter }));
}
