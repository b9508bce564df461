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

  const isActive = client.status === "active";
  const actions: (SheetAction | false)[] = [
    !isActive && {
      label: "Restore client",
      icon: "unarchive",
      onPress: () => restoreClient.mutate(client.id),
    },
    isActive && {
      label: "Archive client",
      description: client.hasInvoices
        ? "A client with invoices can't be deleted. Archiving keeps their history."
        : "Hides them from your list and keeps their history.",
      icon: "archive",
      onPress: () => archiveClient.mutate(client.id, { onSuccess: () => navigation.goBack() }),
    },
    isActive &&
      !client.hasInvoices && {
        label: "Delete client",
        icon: "delete",
        destructive: true,
        onPress: () => deleteClient.mutate(client.id, { onSuccess: () => navigation.goBack() }),
      },
  ];

  return (
    <RecordMenu
      title={client.data.name}
      editLabel="Edit client"
      onEdit={() => navigation.navigate("ClientForm", { clientId: client.id })}
      actions={actions}
    />
  );
}
