import { useNavigation } from "@react-navigation/native";

import { ListRow } from "@/components/shared/list-row";
import type { ClientValue } from "@/database/repositories/reports/client-values";
import { formatCount } from "@/utils/text";

interface ClientValueRowProps {
  client: ClientValue;
  formatAmount: (cents: number) => string;
}

export function ClientValueRow({ client, formatAmount }: ClientValueRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={client.name ?? "Unknown client"}
      subtitle={formatCount(client.jobCount, "job")}
      value={formatAmount(client.lifetimeValueCents)}
      onPress={() => navigation.navigate("ClientDetail", { clientId: client.id })}
    />
  );
}
