import type { PickerSource } from "@/components/shared/form/picker-list";
import { formatBlueprintPrice, formatBlueprintSummary } from "@/domain/blueprints";
import type { Blueprint } from "@/domain/entities";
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
