import { useNavigation } from "@react-navigation/native";

import { ClientRow } from "@/components/clients/client-row";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { Divider } from "@/components/shared/divider";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import type { VehicleDetail } from "@/database/repositories/vehicles/vehicles";
import { formatDate } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import { formatMiles } from "@/domain/vehicles/vehicles";
import { useOdometerHistory } from "@/hooks/odometer/use-odometer-history";
import { joinDetails } from "@/utils/text";

const MISSING_VALUE = "Not recorded";

interface VehicleDetailsProps {
  vehicle: VehicleDetail;
  today: LocalDate;
}

export function VehicleDetails({ vehicle, today }: VehicleDetailsProps) {
  const navigation = useNavigation();
  const { engine, unitNumber, notes } = vehicle.data;
  const reading = useOdometerHistory(vehicle.id).data?.at(0);

  return (
    <>
      <Section title="Details">
        <ListGroup>
          <ListRow
            icon="speed"
            title="Odometer"
            subtitle={
              reading
                ? joinDetails([formatMiles(reading.odometer), formatDate(reading.date, today)])
                : MISSING_VALUE
            }
            onPress={() => navigation.navigate("OdometerHistory", { vehicleId: vehicle.id })}
          />
        </ListGroup>
        <Card>
          <Column gap="sm">
            <KeyValueRow label="Engine" value={engine ?? MISSING_VALUE} />
            {unitNumber ? <KeyValueRow label="Unit number" value={unitNumber} /> : null}
            {notes ? (
              <>
                <Divider />
                <Text selectable>{notes}</Text>
              </>
            ) : null}
          </Column>
        </Card>
      </Section>
      {vehicle.client && (
        <Section title="Owner">
          <ListGroup>
            <ClientRow client={vehicle.client} />
          </ListGroup>
        </Section>
      )}
    </>
  );
}
