import { Banner } from "@/components/shared/banner";
import { STARTER_MAINTENANCE_TEMPLATES } from "@/domain/maintenance/starter-maintenance-templates";
import {
  useAddStarterTemplates,
  useHasAddedStarterTemplates,
} from "@/hooks/maintenance/use-maintenance-templates";

export const ADD_STARTERS_LABEL = `Add ${STARTER_MAINTENANCE_TEMPLATES.length} common intervals`;

/** Offers the starter set until it has been added once. */
export function StarterTemplatesOffer() {
  const { data: hasAddedStarters = true } = useHasAddedStarterTemplates();
  const addStarters = useAddStarterTemplates();
  if (hasAddedStarters) return null;

  return (
    <Banner
      tone="info"
      icon="library-add"
      message={ADD_STARTERS_LABEL}
      onPress={() => addStarters.mutate()}
    />
  );
}
