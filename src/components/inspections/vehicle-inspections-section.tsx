import { useNavigation } from "@react-navigation/native";

import { Section } from "@/components/shared/section";
import { useVehicleInspections } from "@/hooks/inspections/use-inspections";

import { InspectionCard } from "./inspection-card";

interface VehicleInspectionsSectionProps {
  vehicleId: string;
}

export function VehicleInspectionsSection({ vehicleId }: VehicleInspectionsSectionProps) {
  const navigation = useNavigation();
  const { data: inspections = [] } = useVehicleInspections(vehicleId);
  if (inspections.length === 0) return null;
  const listAction = {
    label: "See all",
    accessibilityLabel: "See all inspections",
    onPress: () => navigation.navigate("VehicleInspections", { vehicleId }),
  };

  return (
    <Section title="Latest inspection" action={inspections.length > 1 ? listAction : undefined}>
      <InspectionCard inspection={inspections[0]} />
    </Section>
  );
}
