import { type FieldValues, useWatch } from "react-hook-form";

import type { EntityPickerProps } from "@/components/shared/form/field-props";
import { PickerField } from "@/components/shared/form/picker-field";
import type { ClientListItem } from "@/database/repositories/clients/clients";
import { useClients } from "@/hooks/clients/use-clients";
import { useRecord } from "@/hooks/database/use-record";

import { ClientAvatar } from "./client-avatar";
import { formatClientSummary } from "./client-summary";
import { NewClientSheet } from "./new-client-sheet";

interface ClientPickerFieldProps<TValues extends FieldValues, TParsed> extends EntityPickerProps<
  TValues,
  TParsed
> {
  /** Called after the user selects a different client or creates one. */
  onSelect?: (client: ClientListItem) => void;
}

function useClientOptions(search: string) {
  return useClients({ search });
}

/** Picks an active client or creates one. The field's value is the client's id. */
export function ClientPickerField<TValues extends FieldValues, TParsed>({
  onSelect,
  ...fieldProps
}: ClientPickerFieldProps<TValues, TParsed>) {
  const clientId: string = useWatch(fieldProps);
  const { data: selectedClient } = useRecord("client", clientId);

  return (
    <PickerField<TValues, TParsed, ClientListItem>
      {...fieldProps}
      label="Client"
      placeholder="Choose a client"
      selectionLabel={selectedClient?.data.name}
      useOptions={useClientOptions}
      getOption={(client) => ({
        id: client.id,
        title: client.data.name,
        subtitle: formatClientSummary(client),
        leading: <ClientAvatar client={client} />,
      })}
      onSelect={onSelect}
      create={{
        label: "New client",
        renderSheet: ({ search, onCreated, onClose }) => (
          <NewClientSheet
            search={search}
            onClose={onClose}
            onCreated={(client) => {
              onCreated(client.id);
              onSelect?.({ ...client, vehicleCount: 0 });
            }}
          />
        ),
      }}
    />
  );
}
