import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Client } from "@/domain/entities";
import { useSaveClient } from "@/hooks/clients/use-clients";
import { clientSchema, toClientFormValues } from "@/schemas/client-schema";
import { phoneSchema } from "@/schemas/fields";

import { ClientFields } from "./client-fields";

interface NewClientSheetProps {
  /** Pre-fills the phone if it is a phone number, and the name otherwise. */
  search: string;
  onCreated: (client: Client) => void;
  onClose: () => void;
}

export function NewClientSheet({ search, onCreated, onClose }: NewClientSheetProps) {
  const draft = phoneSchema.safeParse(search).success ? { phone: search } : { name: search };
  const form = useSchemaForm(clientSchema, toClientFormValues(draft));
  const saveClient = useSaveClient();

  return (
    <FormSheet
      title="New client"
      form={form}
      submitLabel="Save client"
      onSubmit={async (input) => onCreated(await saveClient.mutateAsync(input))}
      onClose={onClose}
    >
      <ClientFields control={form.control} />
    </FormSheet>
  );
}
