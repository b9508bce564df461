import type { PickerSource } from "@/components/shared/form/picker-list";
import type { Blueprint } from "@/domain/entities";
import { formatBlueprintPrice, formatBlueprintSummary } from "@/domain/jobs/blueprints";
import { useBlueprints } from "@/hooks/templates/use-blueprints";
import { joinDetails } from "@/utils/text";

import { StarterBlueprintsOffer } from "./starter-blueprints-offer";

export const blueprintPickerSource: PickerSource<Blueprint> = {
  useOptions: useBlueprints,
  getOption: ({ id, data }) => ({
    id,
    title: data.title,
    subtitle: joinDetails([formatBlueprintSummary(data), formatBlueprintPrice(data)]),
  }),
  listHeader: <StarterBlueprintsOffer />,
};
