import type { Tone } from "@/theme/colors";

const MIN_GOOD_SCORE = 80;
const MIN_FAIR_SCORE = 50;

export function getHealthTone(healthScore: number): Tone {
  if (healthScore >= MIN_GOOD_SCORE) return "success";
  return healthScore >= MIN_FAIR_SCORE ? "warning" : "danger";
}
