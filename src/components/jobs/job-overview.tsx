import { useState } from "react";

import { InvoiceCard } from "@/components/billing/invoice-card";
import { ClientRow } from "@/components/clients/client-row";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { VehicleRow } from "@/components/vehicles/vehicle-row";
import type { JobDetail } from "@/database/repositories/jobs";
import { useInvoices } from "@/hooks/billing/use-invoices";
import { useToday } from "@/hooks/time/use-today";
import { formatCount } from "@/utils/text";

import { JobVisitCard } from "./job-visit-card";

const VEHICLE_PAGE_SIZE = 10;

interface JobOverviewProps {
  job: JobDetail;
}

export function JobOverview({ job }: JobOverviewProps) {
  const today = useToday();
  const { data: invoices = [] } = useInvoices({ jobId: job.id });
  const [vehicleLimit, setVehicleLimit] = useState(VEHICLE_PAGE_SIZE);
  const { client, vehicles } = job;

  return (
    <>
      <JobVisitCard job={job} today={today} />
      {invoices.length > 0 && (
        <Section title={invoices.length === 1 ? "Invoice" : "Invoices"}>
          {invoices.map((invoice) => (
            <InvoiceCard key={invoice.id} invoice={invoice} today={today} showsClient={false} />
          ))}
        </Section>
      )}
      {client && (
        <Section title="Client">
          <ListGroup>
            <ClientRow client={client} />
          </ListGroup>
        </Section>
      )}
      {vehicles.length > 0 && (
        <Section
          title={vehicles.length === 1 ? "Vehicle" : formatCount(vehicles.length, "vehicle")}
        >
          <ListGroup>
            {vehicles.slice(0, vehicleLimit).map((vehicle) => (
              <VehicleRow key={vehicle.id} vehicle={vehicle} />
            ))}
            {vehicles.length > vehicleLimit && (
              <ListRow
                title="Show more vehicles"
                chevron={false}
                onPress={() => setVehicleLimit(vehicleLimit + VEHICLE_PAGE_SIZE)}
              />
            )}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
