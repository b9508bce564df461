import { type FieldValues, useWatch } from "react-hook-form";

import type { EntityPickerProps } from "@/components/shared/form/field-props";
import { PickerField } from "@/components/shared/form/picker-field";
import type { MaintenanceTemplate } from "@/domain/entities";
import { formatIntervals } from "@/domain/maintenance/service-format";
import {
  useMaintenanceTemplates,
  useServiceNames,
} from "@/hooks/maintenance/use-maintenance-templates";

import { MaintenanceTemplateSheet } from "./maintenance-template-sheet";
import { StarterTemplatesOffer } from "./starter-templates-offer";

/** Picks the services that a job performs. The value is an array of maintenance template ids. */
export function ServicePickerField<TValues extends FieldValues, TParsed>(
  fieldProps: EntityPickerProps<TValues, TParsed>,
) {
  const templateIds: string[] = useWatch(fieldProps);
  const serviceNames = useServiceNames(templateIds);

  return (
    <PickerField<TValues, TParsed, MaintenanceTemplate>
      {...fieldProps}
      label="Maintenance services"
      placeholder="Optional"
      hint="Recorded on the vehicle when the job is finished."
      selectionLabel={serviceNames || undefined}
      clearable
      useOptions={useMaintenanceTemplates}
      getOption={({ id, data }) => ({ id, title: data.name, subtitle: formatIntervals(data) })}
      listHeader={<StarterTemplatesOffer />}
      create={{
        label: "New service",
        renderSheet: ({ search, onCreated, onClose }) => (
          <MaintenanceTemplateSheet
            defaultName={search}
            onSaved={({ id }) => onCreated(id)}
            onClose={onClose}
          />
        ),
      }}
    />
  );
}
