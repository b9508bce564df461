import { useState } from "react";

import { FloatingActionButton } from "@/components/shared/floating-action-button";
import { Screen } from "@/components/shared/screen";
import { SearchBar } from "@/components/shared/search-bar";
import { BlueprintList } from "@/components/templates/blueprint-list";
import type { RootScreenProps } from "@/navigation/types";

export function TemplatesScreen({ navigation }: RootScreenProps<"Templates">) {
  const [search, setSearch] = useState("");

  return (
    <Screen
      title="Templates"
      scrollable={false}
      headerContent={
        <SearchBar
          value={search}
          onChangeText={setSearch}
          placeholder="Search by service"
          accessibilityLabel="Search templates"
        />
      }
      floatingAction={
        <FloatingActionButton
          accessibilityLabel="New blueprint"
          onPress={() => navigation.navigate("BlueprintForm", {})}
        />
      }
    >
      <BlueprintList search={search} onClearSearch={() => setSearch("")} />
    </Screen>
  );
}
