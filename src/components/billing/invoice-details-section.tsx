import { useNavigation } from "@react-navigation/native";

import { Avatar } from "@/components/shared/avatar";
import { Card } from "@/components/shared/card";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { formatFullDate } from "@/domain/date-format";
import type { InvoiceData } from "@/domain/entities";
import { formatUnitNumber, formatVehicleName } from "@/domain/vehicles";
import { useRecord } from "@/hooks/database/use-record";

interface InvoiceDetailsSectionProps {
  data: InvoiceData;
}

/** The invoice's dates, and links to its client, vehicles and job. */
export function InvoiceDetailsSection({ data }: InvoiceDetailsSectionProps) {
  const navigation = useNavigation();
  const { data: job } = useRecord("job", data.jobId);
  const { clientId, billTo, vehicles } = data;

  return (
    <Section title="Details">
      <ListGroup>
        {billTo && (
          <ListRow
            leading={<Avatar name={billTo.name} />}
            title={billTo.name}
            subtitle={billTo.address ?? billTo.phone}
            onPress={() => navigation.navigate("ClientDetail", { clientId })}
          />
        )}
        {vehicles.map((vehicle) => (
          <ListRow
            key={vehicle.vehicleId}
            icon="directions-car"
            title={formatVehicleName(vehicle)}
            subtitle={formatUnitNumber(vehicle.unitNumber) ?? vehicle.vin}
            plate={vehicle.plate}
            onPress={() => navigation.navigate("VehicleDetail", { vehicleId: vehicle.vehicleId })}
          />
        ))}
        {job && !job.deletedAt && (
          <ListRow
            icon="build"
            title={job.data.title}
            subtitle="Job"
            onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
          />
        )}
      </ListGroup>
      <Card>
        <KeyValueRow label="Invoice date" value={formatFullDate(data.issuedAt)} />
        <KeyValueRow label="Due date" value={formatFullDate(data.dueAt)} />
        {data.poNumber ? <KeyValueRow label="PO number" value={data.poNumber} /> : null}
        {data.taxExempt && billTo?.taxId ? (
          <KeyValueRow label="Tax ID" value={billTo.taxId} />
        ) : null}
      </Card>
    </Section>
  );
}
