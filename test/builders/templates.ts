import type { BlueprintData } from "@/domain/entities";

export function buildBlueprint(overrides: Partial<BlueprintData> = {}): BlueprintData {
  return {
    title: "Oil change",
    steps: ["Drain the oil", "Replace the filter", "Refill and check for leaks"],
    notesHtml: "",
    lineItems: [],
    maintenanceTemplateIds: [],
    ...overrides,
  };
}
