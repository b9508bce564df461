import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import type { IconName } from "@/components/shared/icon";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { ProgressBar } from "@/components/shared/progress-bar";
import { SplitRow } from "@/components/shared/split-row";
import { Text } from "@/components/shared/text";
import type { GettingStartedProgress } from "@/database/repositories/getting-started";
import { layout } from "@/theme/metrics";

interface GettingStartedCardProps {
  progress: GettingStartedProgress;
}

interface Step {
  title: string;
  subtitle: string;
  icon: IconName;
  isDone: boolean;
  onPress: () => void;
}

export function GettingStartedCard({ progress }: GettingStartedCardProps) {
  const navigation = useNavigation();
  const { clientIds } = progress;

  function addVehicle() {
    if (clientIds.length === 1) navigation.navigate("VehicleForm", { clientId: clientIds[0] });
    else navigation.navigate("Tabs", { screen: "Clients" });
  }

  const steps: Step[] = [
    {
      title: "Name your business",
      subtitle: "It heads your quotes and invoices",
      icon: "storefront",
      isDone: progress.hasBusinessName,
      onPress: () => navigation.navigate("BusinessSettings"),
    },
    {
      title: "Add a client",
      subtitle: "Type them in or pick a contact",
      icon: "person-add",
      isDone: clientIds.length > 0,
      onPress: () => navigation.navigate("ClientForm", {}),
    },
    {
      title: "Add their vehicle",
      subtitle: "Its service history builds from here",
      icon: "directions-car",
      isDone: progress.hasVehicle,
      onPress: addVehicle,
    },
    {
      title: "Book your first job",
      subtitle: "It shows up here on its day",
      icon: "build",
      isDone: progress.hasJob,
      onPress: () => navigation.navigate("JobForm", {}),
    },
    {
      title: "Bill for your work",
      subtitle: "Invoice even with no signal",
      icon: "receipt-long",
      isDone: false,
      onPress: () => navigation.navigate("InvoiceEditor", {}),
    },
  ];
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <>
      <ListGroup>
        <Column gap="md" style={styles.header}>
          <SplitRow
            trailing={
              <Text variant="captionStrong" color="muted">
                {doneCount} of {steps.length} steps
              </Text>
            }
          >
            <Text accessibilityRole="header" variant="figure">
              Getting started
            </Text>
          </SplitRow>
          <ProgressBar
            progress={doneCount / steps.length}
            tone="success"
            accessibilityLabel="Getting started"
          />
        </Column>
        {steps.map(({ isDone, ...step }) =>
          isDone ? (
            <ListRow
              key={step.title}
              title={step.title}
              icon="check"
              iconTone="success"
              accessibilityLabel={`${step.title}, done`}
            />
          ) : (
            <ListRow key={step.title} {...step} />
          ),
        )}
      </ListGroup>
      {clientIds.length === 0 && (
        <Button
          label="Import clients from a spreadsheet"
          variant="link"
          onPress={() => navigation.navigate("Import", { kind: "clients" })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: layout.cardPadding },
});
