import { ClientRow } from "@/components/clients/client-row";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { Divider } from "@/components/shared/divider";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ListGroup } from "@/components/shared/list-group";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import type { VehicleDetail } from "@/database/repositories/vehicles";
import { formatDate } from "@/domain/date-format";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import { formatOdometer } from "@/domain/vehicles";
import { joinDetails } from "@/utils/text";

const MISSING_VALUE = "Not recorded";

interface VehicleDetailsProps {
  vehicle: VehicleDetail;
  today: LocalDate;
}

export function VehicleDetails({ vehicle, today }: VehicleDetailsProps) {
  const { engine, unitNumber, odometer, odometerDate, notes } = vehicle.data;
  const readingDate = formatDate(odometerDate ?? toLocalDate(vehicle.createdAt), today);

  return (
    <>
      <Section title="Details">
        <Card>
          <Column gap="sm">
            <KeyValueRow
              label="Odometer"
              value={
                odometer > 0 ? joinDetails([formatOdometer(odometer), readingDate]) : MISSING_VALUE
              }
            />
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
