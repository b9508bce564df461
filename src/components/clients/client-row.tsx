import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { Badge } from "@/components/shared/badge";
import { ListRow } from "@/components/shared/list-row";
import type { Client } from "@/domain/entities";
import { joinDetails } from "@/utils/text";

import { ClientAvatar } from "./client-avatar";

interface ClientRowProps {
  client: Client;
  subtitle?: string;
  plate?: string;
}

export const ClientRow = memo(function ClientRow({ client, subtitle, plate }: ClientRowProps) {
  const navigation = useNavigation();
  const { name, company, phone, archivedAt } = client.data;

  return (
    <ListRow
      title={name}
      subtitle={subtitle ?? joinDetails([company !== name && company, phone])}
      plate={plate}
      leading={<ClientAvatar client={client} />}
      trailing={archivedAt ? <Badge label="Archived" tone="neutral" /> : undefined}
      unsynced={client.syncState !== "synced"}
      onPress={() => navigation.navigate("ClientDetail", { clientId: client.id })}
    />
  );
});
