import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { useServiceVehicleDefaults } from "@/hooks/mileage/use-service-vehicles";

interface MileageSetupButtonsProps {
  year: number;
}

export function MileageSetupButtons({ year }: MileageSetupButtonsProps) {
  const navigation = useNavigation();
  const { data: defaults } = useServiceVehicleDefaults();

  return (
    <ButtonRow>
      <Button
        label={defaults && !defaults.serviceVehicleId ? "Add your vehicle" : "Vehicles"}
        icon="local-shipping"
        variant="neutral"
        size="small"
        onPress={() => navigation.navigate("ServiceVehicles", { year })}
      />
      <Button
        label="Rates"
        icon="paid"
        variant="neutral"
        size="small"
        onPress={() => navigation.navigate("MileageRates")}
      />
    </ButtonRow>
  );
}
