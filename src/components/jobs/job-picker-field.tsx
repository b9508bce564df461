import { type FieldValues, useWatch } from "react-hook-form";

import type { EntityPickerProps } from "@/components/shared/form/field-props";
import { PickerField } from "@/components/shared/form/picker-field";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { formatShortDate } from "@/domain/date-format";
import { toLocalDate } from "@/domain/dates";
import { useRecord } from "@/hooks/database/use-record";
import { useJobs } from "@/hooks/jobs/use-jobs";
import { useToday } from "@/hooks/time/use-today";
import { joinDetails } from "@/utils/text";

interface JobPickerFieldProps<TValues extends FieldValues, TParsed> extends EntityPickerProps<
  TValues,
  TParsed
> {
  onSelect?: (job: JobListItem) => void;
}

function useJobOptions(search: string) {
  return useJobs({ search, status: "all" });
}

/** Picks an optional job. The field's value is the job's id, or "". */
export function JobPickerField<TValues extends FieldValues, TParsed>(
  fieldProps: JobPickerFieldProps<TValues, TParsed>,
) {
  const today = useToday();
  const jobId: string = useWatch(fieldProps);
  const { data: selectedJob } = useRecord("job", jobId);

  return (
    <PickerField<TValues, TParsed, JobListItem>
      {...fieldProps}
      label="Job"
      placeholder="Not for a job"
      clearable
      selectionLabel={selectedJob?.data.title}
      useOptions={useJobOptions}
      getOption={({ id, data, client }) => ({
        id,
        title: data.title,
        subtitle: joinDetails([
          client?.data.name,
          data.scheduledAt && formatShortDate(toLocalDate(data.scheduledAt), today),
        ]),
      })}
    />
  );
}
