import { PermissionBanner } from "@/components/shared/permission-banner";
import { type LocationProblem, useLocationProblem } from "@/hooks/mileage/use-location-problem";

const PROBLEM_MESSAGES: Record<LocationProblem, string> = {
  denied: "Location access is off",
  approximate: "Precise location is off for Jackstand",
  disabled: "Location is off on this phone",
};

interface LocationBannerProps {
  /** Completes the sentence that names the problem: "so enter the miles by hand". */
  consequence: string;
}

export function LocationBanner({ consequence }: LocationBannerProps) {
  const problem = useLocationProblem();
  if (!problem) return null;

  return <PermissionBanner message={`${PROBLEM_MESSAGES[problem]}, ${consequence}.`} />;
}
