import { useWatch } from "react-hook-form";

import { ServicePickerField } from "@/components/maintenance/service-picker-field";
import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { ChoiceField } from "@/components/shared/form/choice-field";
import { type SchemaForm, USER_EDIT_OPTIONS } from "@/components/shared/form/use-schema-form";
import { BlueprintPickerField } from "@/components/templates/blueprint-picker-field";
import { VehiclePickerField } from "@/components/vehicles/vehicle-picker-field";
import type { Blueprint, BlueprintData, JobType } from "@/domain/entities";
import { formatBlueprintSummary } from "@/domain/jobs/blueprints";
import { formatFlatRate, isFleetType, type JobInput, usesBlueprint } from "@/domain/jobs/jobs";
import { useClientVehicleIds } from "@/hooks/fleet/use-fleet";
import type { JobFormValues } from "@/schemas/job-schema";
import { formatCount, joinDetails } from "@/utils/text";

import { JOB_TYPE_TILE_OPTIONS } from "./job-type-options";

const TYPE_HINTS: Record<JobType, string> = {
  standard: "Starts with a blueprint's tasks and flat rate.",
  custom: "Starts blank. Bills the time and parts you record.",
  fleet_service: "One blueprint, tracked on each vehicle.",
  fleet_ops: "Other work for a fleet, with or without vehicles.",
};

interface JobScopeFieldsProps {
  form: SchemaForm<JobFormValues, JobInput>;
  /** The blueprint that the form has selected. */
  blueprint?: BlueprintData;
}

function formatBlueprintHint(blueprint: BlueprintData, type: JobType): string {
  return joinDetails([
    formatBlueprintSummary(blueprint),
    formatFlatRate(blueprint.lineItems, type),
  ]);
}

/** A job's type, and the vehicle and template fields that depend on it. */
export function JobScopeFields({ form, blueprint }: JobScopeFieldsProps) {
  const { control } = form;
  const [clientId, type, vehicleIds] = useWatch({
    control,
    name: ["clientId", "type", "vehicleIds"],
  });
  const { data: clientVehicleIds = [] } = useClientVehicleIds(clientId);
  const canSelectAll =
    isFleetType(type) && clientVehicleIds.length > Math.max(vehicleIds.length, 1);

  function applyBlueprint({ data }: Blueprint) {
    const title = form.getValues("title");
    if (title === "" || title === blueprint?.title)
      form.setValue("title", data.title, USER_EDIT_OPTIONS);
    const addedIds = form
      .getValues("maintenanceTemplateIds")
      .filter((id) => !blueprint?.maintenanceTemplateIds.includes(id));
    const templateIds = [...new Set([...data.maintenanceTemplateIds, ...addedIds])];
    form.setValue("maintenanceTemplateIds", templateIds, USER_EDIT_OPTIONS);
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label="Job type"
        variant="tiles"
        hint={TYPE_HINTS[type]}
        options={JOB_TYPE_TILE_OPTIONS}
      />
      {clientId !== "" && (
        <Column gap="sm">
          <VehiclePickerField
            control={control}
            name="vehicleIds"
            label="Vehicles"
            clientId={clientId}
          />
          {canSelectAll && (
            <Button
              label={`Select all ${formatCount(clientVehicleIds.length, "vehicle")}`}
              icon="done-all"
              variant="tinted"
              size="small"
              onPress={() => form.setValue("vehicleIds", clientVehicleIds, USER_EDIT_OPTIONS)}
            />
          )}
        </Column>
      )}
      {usesBlueprint(type) && (
        <BlueprintPickerField
          control={control}
          name="blueprintId"
          hint={blueprint && formatBlueprintHint(blueprint, type)}
          onSelect={applyBlueprint}
        />
      )}
      {vehicleIds.length > 0 && (
        <ServicePickerField control={control} name="maintenanceTemplateIds" />
      )}
    </>
  );
}
