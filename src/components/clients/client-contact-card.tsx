import { useNavigation } from "@react-navigation/native";

import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { DetailLine } from "@/components/shared/detail-line";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import type { Client } from "@/domain/entities";

import { ContactButtons } from "./contact-buttons";

interface ClientContactCardProps {
  client: Client;
}

export function ClientContactCard({ client }: ClientContactCardProps) {
  const navigation = useNavigation();
  const { phone, email, address, taxId, notes } = client.data;
  const destination = address
    ? { address, purpose: `Client visit: ${client.data.name}` }
    : undefined;
  const hasContactDetails = Boolean(phone || email || address);

  if (!hasContactDetails && !taxId && !notes) {
    return (
      <ListGroup>
        <ListRow
          icon="call"
          title="Add contact details"
          subtitle="Then call, message or get directions from here."
          onPress={() => navigation.navigate("ClientForm", { clientId: client.id })}
        />
      </ListGroup>
    );
  }

  return (
    <Card
      footer={
        hasContactDetails && (
          <ContactButtons phone={phone} email={email} destination={destination} />
        )
      }
    >
      <Column gap="sm">
        <DetailLine icon="call" label="Phone" value={phone} />
        <DetailLine icon="mail" label="E-mail" value={email} />
        <DetailLine icon="place" label="Address" value={address} />
        <DetailLine icon="verified" label="Tax exemption" value={taxId && `Tax ID ${taxId}`} />
        <DetailLine icon="notes" label="Notes" value={notes} />
      </Column>
    </Card>
  );
}
