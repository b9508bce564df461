import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { formatShortDate } from "@/domain/date-format";
import type { Part } from "@/domain/entities";
import { formatWebHost } from "@/domain/inventory/web-address";
import { formatMoney } from "@/domain/money";
import { useOpenWebPage } from "@/hooks/device/use-open-web-page";
import { usePartSuppliers } from "@/hooks/inventory/use-suppliers";
import { useToday } from "@/hooks/time/use-today";
import { joinDetails } from "@/utils/text";

interface PartSuppliersSectionProps {
  part: Part;
}

export function PartSuppliersSection({ part }: PartSuppliersSectionProps) {
  const navigation = useNavigation();
  const today = useToday();
  const openWebPage = useOpenWebPage();
  const { data: suppliers = [] } = usePartSuppliers(part.id);
  const { name, partNumber, listingUrl } = part.data;

  return (
    <Section
      title="Suppliers"
      action={{
        label: "Find on eBay",
        onPress: () => navigation.navigate("PartsPortal", { search: partNumber ?? name }),
      }}
    >
      <ListGroup>
        {suppliers.map(({ id, data, isPreferred, lastPurchase }) => (
          <ListRow
            key={id}
            icon="storefront"
            title={data.name}
            subtitle={joinDetails([
              isPreferred && "Preferred",
              lastPurchase && `Last bought ${formatShortDate(lastPurchase.date, today)}`,
            ])}
            value={lastPurchase && formatMoney(lastPurchase.unitCostCents)}
            onPress={() => navigation.navigate("SupplierDetail", { supplierId: id })}
          />
        ))}
        {listingUrl ? (
          <ListRow
            icon="open-in-new"
            title="Open listing"
            subtitle={formatWebHost(listingUrl)}
            onPress={() => openWebPage(listingUrl)}
          />
        ) : null}
        {suppliers.length === 0 && (
          <ListRow
            icon="storefront"
            title="Choose a supplier"
            subtitle="Then call them from here to reorder."
            onPress={() => navigation.navigate("PartForm", { partId: part.id })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
