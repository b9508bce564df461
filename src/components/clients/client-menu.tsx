import { useNavigation } from "@react-navigation/native";

import type { SheetAction } from "@/components/shared/action-sheet";
import { RecordMenu } from "@/components/shared/record-menu";
import type { ClientDetail } from "@/database/repositories/clients/clients";
import { useArchiveClient, useDeleteClient, useRestoreClient } from "@/hooks/clients/use-clients";

interface ClientMenuProps {
  client: ClientDetail;
}

export function ClientMenu({ client }: ClientMenuProps) {
  const navigation = useNavigation();
  const archiveClient = useArchiveClient();
  const deleteClient = useDeleteClient();
  const restoreClient = useRestoreClient();

  function getStatusAction(): SheetAction {
    if (client.status !== "active") {
      return {
        label: "Restore client",
        icon: "unarchive",
        onPress: () => restoreClient.mutate(client.id),
      };
    }
    if (client.hasInvoices) {
      return {
        label: "Archive client",
        description: "A client with invoices can't be deleted. Archiving keeps their history.",
        icon: "archive",
        onPress: () => archiveClient.mutate(client.id, { onSuccess: () => navigation.goBack() }),
      };
    }
    return {
      label: "Delete client",
      icon: "delete",
      destructive: true,
      onPress: () => deleteClient.mutate(client.id, { onSuccess: () => navigation.goBack() }),
    };
  }

  return (
    <RecordMenu
      title={client.data.name}
      editLabel="Edit client"
      onEdit={() => navigation.navigate("ClientForm", { clientId: client.id })}
      actions={[getStatusAction()]}
    />
  );
}
