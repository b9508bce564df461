import { useNavigation } from "@react-navigation/native";

import { ClientRow } from "@/components/clients/client-row";
import { Card } from "@/components/shared/card";
import { DetailLine } from "@/components/shared/detail-line";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { VehicleDetail } from "@/database/repositories/vehicles/vehicles";
import { formatDate } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import { formatMiles } from "@/domain/vehicles/vehicles";
import { useOdometerHistory } from "@/hooks/odometer/use-odometer-history";
import { joinDetails } from "@/utils/text";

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
                : "Not recorded"
            }
            onPress={() => navigation.navigate("OdometerHistory", { vehicleId: vehicle.id })}
          />
          {engine ? (
            <ListRow icon="settings" iconTone="neutral" title="Engine" subtitle={engine} />
          ) : null}
          {unitNumber ? (
            <ListRow icon="tag" iconTone="neutral" title="Unit number" subtitle={unitNumber} />
          ) : null}
        </ListGroup>
        {notes ? (
          <Card>
            <DetailLine icon="notes" label="Notes" value={notes} />
          </Card>
        ) : null}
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
