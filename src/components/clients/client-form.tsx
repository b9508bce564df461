import type { PickedContact } from "@/adapters/contacts/contacts-adapter";
import { FormScreen } from "@/components/shared/form/form-screen";
import { USER_EDIT_OPTIONS, useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Client } from "@/domain/entities";
import { useSaveClient } from "@/hooks/clients/use-clients";
import { clientSchema, toClientFormValues } from "@/schemas/client-schema";

import { ClientFields } from "./client-fields";
import { ContactImportButton } from "./contact-import-button";

const IMPORTED_FIELDS = ["name", "company", "phone", "email", "address"] as const;

interface ClientFormProps {
  /** The client to edit. Without it the form creates one. */
  client?: Client;
  /** Pre-fills a new client. */
  contact?: PickedContact;
  onSaved: (client: Client) => void;
}

export function ClientForm({ client, contact, onSaved }: ClientFormProps) {
  const form = useSchemaForm(clientSchema, toClientFormValues(client?.data ?? contact));
  const saveClient = useSaveClient(client?.id);

  function applyContact(pickedContact: PickedContact) {
    for (const field of IMPORTED_FIELDS) {
      // Where the contact has no value, typed text stays and a previous import's value goes.
      const typedText = form.getFieldState(field).isTouched ? form.getValues(field) : "";
      form.setValue(field, pickedContact[field] ?? typedText, USER_EDIT_OPTIONS);
    }
  }

  return (
    <FormScreen
      title={client ? "Edit client" : "New client"}
      navigationButton="close"
      form={form}
      submitLabel="Save client"
      onSubmit={async (input) => onSaved(await saveClient.mutateAsync(input))}
    >
      {!client && <ContactImportButton onPicked={applyContact} />}
      <ClientFields control={form.control} />
    </FormScreen>
  );
}
