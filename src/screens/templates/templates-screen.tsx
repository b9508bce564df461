import { useState } from "react";

import { MaintenanceTemplateList } from "@/components/maintenance/maintenance-template-list";
import { MaintenanceTemplateSheet } from "@/components/maintenance/maintenance-template-sheet";
import type { ChoiceOption } from "@/components/shared/choice-options";
import { FloatingActionButton } from "@/components/shared/floating-action-button";
import { Screen } from "@/components/shared/screen";
import { SearchBar } from "@/components/shared/search-bar";
import { SegmentedControl } from "@/components/shared/segmented-control";
import { BlueprintList } from "@/components/templates/blueprint-list";
import type { RootScreenProps } from "@/navigation/types";

export type TemplateSegment = "blueprints" | "maintenance";

const SEGMENT_OPTIONS: ChoiceOption<TemplateSegment>[] = [
  { value: "blueprints", label: "Blueprints" },
  { value: "maintenance", label: "Maintenance" },
];

export function TemplatesScreen({ navigation, route }: RootScreenProps<"Templates">) {
  const [search, setSearch] = useState("");
  const [segment, setSegment] = useState(route.params?.segment ?? "blueprints");
  const [isAddingTemplate, setIsAddingTemplate] = useState(false);
  const isMaintenance = segment === "maintenance";
  const List = isMaintenance ? MaintenanceTemplateList : BlueprintList;
  const closeSheet = () => setIsAddingTemplate(false);

  return (
    <Screen
      title="Templates"
      scrollable={false}
      headerContent={
        <>
          <SegmentedControl
            accessibilityLabel="Kind of template"
            options={SEGMENT_OPTIONS}
            value={segment}
            onChange={setSegment}
          />
          <SearchBar
            value={search}
            onChangeText={setSearch}
            placeholder="Search by service"
            accessibilityLabel="Search templates"
          />
        </>
      }
      floatingAction={
        <FloatingActionButton
          accessibilityLabel={isMaintenance ? "New maintenance template" : "New blueprint"}
          onPress={() =>
            isMaintenance ? setIsAddingTemplate(true) : navigation.navigate("BlueprintForm", {})
          }
        />
      }
    >
      <List search={search} onClearSearch={() => setSearch("")} />
      {isAddingTemplate && <MaintenanceTemplateSheet onSaved={closeSheet} onClose={closeSheet} />}
    </Screen>
  );
}
