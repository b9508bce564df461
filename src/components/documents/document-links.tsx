import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Avatar } from "@/components/shared/avatar";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import type { DocumentData } from "@/domain/billing/documents";
import { formatUnitNumber, formatVehicleName } from "@/domain/vehicles/vehicles";
import { useRecord } from "@/hooks/database/use-record";

interface DocumentLinksProps {
  document: DocumentData;
  /** Further ListRows. */
  children?: ReactNode;
}

/** Links to the client, vehicles and job of a quote or an invoice. */
export function DocumentLinks({ document, children }: DocumentLinksProps) {
  const navigation = useNavigation();
  const { clientId, jobId, billTo, vehicles } = document;
  const { data: job } = useRecord("job", jobId);

  return (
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
      {children}
    </ListGroup>
  );
}
