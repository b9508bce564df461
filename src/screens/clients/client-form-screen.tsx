import { ClientForm } from "@/components/clients/client-form";
import { QueryView } from "@/components/shared/query-view";
import { useRecord } from "@/hooks/database/use-record";
import type { RootScreenProps } from "@/navigation/types";

export function ClientFormScreen({ navigation, route }: RootScreenProps<"ClientForm">) {
  const { clientId, contact } = route.params;
  const clientQuery = useRecord("client", clientId);

  if (!clientId) {
    return (
      <ClientForm
        contact={contact}
        onSaved={(client) => navigation.replace("ClientDetail", { clientId: client.id })}
      />
    );
  }

  return (
    <QueryView query={clientQuery} screenTitle="Edit client" notFoundTitle="Client not found">
      {(client) => <ClientForm client={client} onSaved={() => navigation.goBack()} />}
    </QueryView>
  );
}
