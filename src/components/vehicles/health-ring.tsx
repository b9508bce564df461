import { useState } from "react";

import { ProgressRing } from "@/components/shared/progress-ring";
import { Sheet } from "@/components/shared/sheet";
import { Touchable } from "@/components/shared/touchable";
import type { VehicleListItem } from "@/database/repositories/vehicles/vehicle-health";
import { MAX_HEALTH_SCORE } from "@/domain/vehicles/health-score";

import { HealthBreakdown } from "./health-breakdown";
import { getHealthTone } from "./health-tone";

interface HealthRingProps {
  vehicle: VehicleListItem;
}

/** The health score. Pressing it opens what lowers the score. */
export function HealthRing({ vehicle }: HealthRingProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { healthScore } = vehicle;

  return (
    <>
      <Touchable
        accessibilityLabel={`Health score ${healthScore}`}
        accessibilityHint="Shows what lowers the score"
        onPress={() => setIsOpen(true)}
      >
        <ProgressRing
          progress={healthScore / MAX_HEALTH_SCORE}
          value={String(healthScore)}
          label="Health"
          tone={getHealthTone(healthScore)}
        />
      </Touchable>
      <Sheet
        visible={isOpen}
        title={`Health ${healthScore} of ${MAX_HEALTH_SCORE}`}
        onClose={() => setIsOpen(false)}
      >
        <HealthBreakdown vehicle={vehicle} />
      </Sheet>
    </>
  );
}
