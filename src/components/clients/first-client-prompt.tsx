import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";

import { ContactImportButton } from "./contact-import-button";

export function FirstClientPrompt() {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="person-add"
      title="Add your first client"
      message="Their vehicles, jobs and invoices stay together here."
    >
      <Button label="Add client" icon="add" onPress={() => navigation.navigate("ClientForm", {})} />
      <ContactImportButton onPicked={(contact) => navigation.navigate("ClientForm", { contact })} />
      <Button
        label="Import a spreadsheet"
        variant="link"
        onPress={() => navigation.navigate("Import", { kind: "clients" })}
      />
    </EmptyState>
  );
}
