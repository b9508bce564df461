import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { Column } from "@/components/shared/column";
import { FormFooter, type FormProps } from "@/components/shared/form/form-footer";
import { useFormSubmit } from "@/components/shared/form/use-form-submit";
import { HeaderHeading } from "@/components/shared/header-heading";
import { ProgressBar } from "@/components/shared/progress-bar";
import { Screen } from "@/components/shared/screen";

const STEP_COUNT = 3;

interface SetupStepProps<TValues extends FieldValues, TParsed> extends FormProps<TValues, TParsed> {
  /** Counted from 1. */
  stepNumber: number;
  heading: string;
  description: string;
  actions?: ReactNode;
}

/** Unlike `FormScreen`, going back never asks: the form outlives the step and keeps its values. */
export function SetupStep<TValues extends FieldValues, TParsed>({
  stepNumber,
  heading,
  description,
  actions,
  onSubmit,
  children,
  ...footerProps
}: SetupStepProps<TValues, TParsed>) {
  const { submitForm } = useFormSubmit(footerProps.form, onSubmit);

  return (
    <Screen
      title={`Step ${stepNumber} of ${STEP_COUNT}`}
      actions={actions}
      headerContent={
        <Column gap="md">
          <HeaderHeading title={heading} subtitle={description} />
          <ProgressBar
            progress={stepNumber / STEP_COUNT}
            tone="info"
            accessibilityLabel="Set-up progress"
          />
        </Column>
      }
      footer={<FormFooter {...footerProps} onPress={submitForm} />}
    >
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
