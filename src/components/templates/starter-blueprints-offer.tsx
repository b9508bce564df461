import { Banner } from "@/components/shared/banner";
import { STARTER_BLUEPRINT_IDS } from "@/domain/jobs/starter-blueprints";
import {
  useAddStarterBlueprints,
  useHasAddedStarterBlueprints,
} from "@/hooks/templates/use-blueprints";

/** Offers the starter set until it has been added once. */
export function StarterBlueprintsOffer() {
  const { data: hasAddedStarters = true } = useHasAddedStarterBlueprints();
  const addStarters = useAddStarterBlueprints();
  if (hasAddedStarters) return null;

  return (
    <Banner
      tone="info"
      icon="library-add"
      message={`Add ${STARTER_BLUEPRINT_IDS.length} common services, priced at your hourly rate`}
      onPress={() => addStarters.mutate()}
    />
  );
}
