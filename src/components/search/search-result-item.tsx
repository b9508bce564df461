import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { InvoiceCard } from "@/components/billing/invoice-card";
import { ClientRow } from "@/components/clients/client-row";
import { JobCard } from "@/components/jobs/job-card";
import { QuoteCard } from "@/components/quotes/quote-card";
import { ListRow } from "@/components/shared/list-row";
import type { SearchResult } from "@/database/repositories/search";
import type { LocalDate } from "@/domain/dates";
import { formatUnitNumber, formatVehicleName } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

interface SearchResultItemProps {
  result: SearchResult;
  today: LocalDate;
}

export const SearchResultItem = memo(function SearchResultItem({
  result,
  today,
}: SearchResultItemProps) {
  const navigation = useNavigation();

  switch (result.kind) {
    case "client":
      return <ClientRow client={result} />;
    case "vehicle":
      return (
        <ListRow
          icon="directions-car"
          title={formatVehicleName(result.data)}
          subtitle={joinDetails([
            result.client?.data.name,
            formatUnitNumber(result.data.unitNumber),
          ])}
          plate={result.data.plate}
          unsynced={result.syncState !== "synced"}
          onPress={() => navigation.navigate("VehicleDetail", { vehicleId: result.id })}
        />
      );
    case "job":
      return <JobCard job={result} today={today} />;
    case "invoice":
      return <InvoiceCard invoice={result} today={today} />;
    case "quote":
      return <QuoteCard quote={result} today={today} />;
  }
});
