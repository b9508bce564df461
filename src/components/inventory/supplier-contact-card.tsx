import { ContactButtons } from "@/components/clients/contact-buttons";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { DetailLine } from "@/components/shared/detail-line";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import type { SupplierData } from "@/domain/entities";
import { formatWebHost } from "@/domain/inventory/web-address";
import { useOpenWebPage } from "@/hooks/device/use-open-web-page";

interface SupplierContactCardProps {
  supplier: SupplierData;
}

export function SupplierContactCard({ supplier }: SupplierContactCardProps) {
  const openWebPage = useOpenWebPage();
  const { phone, email, website, notes } = supplier;
  const hasContactDetails = Boolean(phone || email);

  return (
    <>
      {hasContactDetails || notes ? (
        <Card footer={hasContactDetails && <ContactButtons phone={phone} email={email} />}>
          <Column gap="sm">
            <DetailLine icon="call" label="Phone" value={phone} />
            <DetailLine icon="mail" label="E-mail" value={email} />
            <DetailLine icon="notes" label="Notes" value={notes} />
          </Column>
        </Card>
      ) : null}
      {website ? (
        <ListGroup>
          <ListRow
            icon="open-in-new"
            title="Open website"
            subtitle={formatWebHost(website)}
            onPress={() => openWebPage(website)}
          />
        </ListGroup>
      ) : null}
    </>
  );
}
