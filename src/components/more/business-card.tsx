import { Avatar } from "@/components/shared/avatar";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { Divider } from "@/components/shared/divider";
import { Icon } from "@/components/shared/icon";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import type { BusinessSettingsData } from "@/domain/entities";

const CONTACT_FIELDS = [
  { field: "phone", icon: "call" },
  { field: "email", icon: "mail" },
  { field: "address", icon: "place" },
] as const;

interface BusinessCardProps {
  business: BusinessSettingsData;
  onPress: () => void;
}

export function BusinessCard({ business, onPress }: BusinessCardProps) {
  const contactFields = CONTACT_FIELDS.filter(({ field }) => business[field]);

  return (
    <Card accessibilityLabel={`${business.name}, edit business profile`} onPress={onPress}>
      <Column gap="md">
        <Row gap="md">
          <Avatar name={business.name} icon="storefront" size={52} />
          <Column grow>
            <Text variant="figure" numberOfLines={2}>
              {business.name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {business.ownerName ?? "Edit business profile"}
            </Text>
          </Column>
          <Icon name="chevron-right" color="muted" />
        </Row>
        {contactFields.length > 0 && <Divider />}
        {contactFields.map(({ field, icon }) => (
          <Row key={field} gap="md">
            <Icon name={icon} size={18} color="muted" />
            <Column grow>
              <Text>{business[field]}</Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
