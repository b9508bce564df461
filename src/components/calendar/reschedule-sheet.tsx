import { FormProvider } from "react-hook-form";

import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { VisitTime } from "@/domain/schedule/calendar";
import type { TimeInterval } from "@/domain/schedule/calendar-layout";
import { useRescheduleVisit } from "@/hooks/calendar/use-scheduling";
import { toVisitTimeFormValues, visitTimeSchema } from "@/schemas/appointment-schema";

import { VisitTimeFields } from "./visit-time-fields";

interface RescheduleSheetProps {
  /** The job or appointment, with the time that the form opens on. */
  visit: VisitTime & { title: string };
  onSaved: (interval: TimeInterval) => void;
  onClose: () => void;
}

export function RescheduleSheet({ visit, onSaved, onClose }: RescheduleSheetProps) {
  const form = useSchemaForm(visitTimeSchema, toVisitTimeFormValues(visit));
  const rescheduleVisit = useRescheduleVisit();

  async function saveInterval(interval: TimeInterval) {
    await rescheduleVisit.mutateAsync({ id: visit.id, kind: visit.kind, ...interval });
    onSaved(interval);
  }

  return (
    <FormSheet
      title={visit.title}
      form={form}
      submitLabel="Book this time"
      onSubmit={saveInterval}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <VisitTimeFields visitId={visit.id} last />
      </FormProvider>
    </FormSheet>
  );
}
