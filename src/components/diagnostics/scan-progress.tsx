import { Icon } from "@/components/shared/icon";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import type { ReadingState, ScanStep } from "@/obd/scan-state";

import { StepSpinner } from "./step-spinner";

const STEP_TEXTS: Record<ScanStep, { title: string; hint: string }> = {
  adapter: { title: "Connect to the adapter", hint: "Stay close to the vehicle" },
  vehicle: { title: "Reach the vehicle's computer", hint: "Older vehicles take up to 20 seconds" },
  clear: { title: "Clear the codes", hint: "Leave the ignition on" },
  monitors: { title: "Check emissions readiness", hint: "Monitors and the check engine light" },
  codes: { title: "Read trouble codes", hint: "Stored, pending and permanent" },
  details: { title: "Read vehicle details", hint: "VIN, odometer and battery" },
};

interface ScanProgressProps {
  state: ReadingState;
}

export function ScanProgress({ state: { steps, currentStep } }: ScanProgressProps) {
  const currentIndex = steps.indexOf(currentStep);

  function renderMarker(index: number) {
    if (index < currentIndex) return <Icon name="check-circle" size={24} color="success" />;
    if (index > currentIndex) return <Icon name="radio-button-unchecked" size={24} color="muted" />;
    return <StepSpinner />;
  }

  return (
    <ListGroup>
      {steps.map((step, index) => (
        <ListRow
          key={step}
          leading={renderMarker(index)}
          title={STEP_TEXTS[step].title}
          subtitle={step === currentStep ? STEP_TEXTS[step].hint : undefined}
        />
      ))}
    </ListGroup>
  );
}
