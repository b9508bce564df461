import type { PickedContact } from "@/adapters/contacts/contacts-adapter";
import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { PermissionBanner } from "@/components/shared/permission-banner";
import { useContactImport } from "@/hooks/clients/use-contact-import";

interface ContactImportButtonProps {
  onPicked: (contact: PickedContact) => void;
}

export function ContactImportButton({ onPicked }: ContactImportButtonProps) {
  const { pickContact, isDenied } = useContactImport(onPicked);

  return (
    <Column gap="md">
      <Button label="Import from contacts" icon="contacts" variant="tinted" onPress={pickContact} />
      {isDenied && <PermissionBanner message="Contacts access is off. Type the details below." />}
    </Column>
  );
}
