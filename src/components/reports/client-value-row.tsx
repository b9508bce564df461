import { useNavigation } from "@react-navigation/native";

import { ListRow } from "@/components/shared/list-row";
import { NumberMarker } from "@/components/shared/number-marker";
import type { ClientValue } from "@/database/repositories/reports/client-values";
import { formatCount } from "@/utils/text";

interface ClientValueRowProps {
  client: ClientValue;
  /** The client's position by lifetime value, from 1. */
  rank?: number;
  formatAmount: (cents: number) => string;
}

export function ClientValueRow({ client, rank, formatAmount }: ClientValueRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={rank !== undefined && <NumberMarker value={rank} tone="info" />}
      title={client.name ?? "Unknown client"}
      subtitle={formatCount(client.jobCount, "job")}
      value={formatAmount(client.lifetimeValueCents)}
      onPress={() => navigation.navigate("ClientDetail", { clientId: client.id })}
    />
  );
}
