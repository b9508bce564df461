import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { Badge } from "@/components/shared/badge";
import { ListRow } from "@/components/shared/list-row";
import type { Client } from "@/domain/entities";

import { ClientAvatar } from "./client-avatar";

interface ClientRowProps {
  client: Client;
  subtitle?: string;
  plate?: string;
}

export const ClientRow = memo(function ClientRow({
  client,
  subtitle = client.data.phone,
  plate,
}: ClientRowProps) {
  const navigation = useNavigation();
  const { name, archivedAt } = client.data;

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      plate={plate}
      leading={<ClientAvatar client={client} />}
      trailing={archivedAt ? <Badge label="Archived" tone="neutral" /> : undefined}
      unsynced={client.syncState !== "synced"}
      onPress={() => navigation.navigate("ClientDetail", { clientId: client.id })}
    />
  );
});
