import { StyleSheet } from "react-native";

import { MediaImage } from "@/components/media/media-image";
import { Avatar } from "@/components/shared/avatar";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { Icon } from "@/components/shared/icon";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import type { BusinessSettingsData } from "@/domain/entities";
import { radius } from "@/theme/metrics";
import { joinDetails } from "@/utils/text";

const LOGO_SIZE = 52;

interface BusinessCardProps {
  business: BusinessSettingsData;
  onPress: () => void;
}

export function BusinessCard({ business, onPress }: BusinessCardProps) {
  const { name, ownerName, phone, logoRemoteId } = business;

  return (
    <Card accessibilityLabel={`${name}, edit business profile`} onPress={onPress}>
      <Row gap="md">
        {logoRemoteId ? (
          <MediaImage
            remoteId={logoRemoteId}
            size="full"
            accessibilityLabel="Logo"
            compact
            style={styles.logo}
          />
        ) : (
          <Avatar name={name} icon="storefront" size={LOGO_SIZE} />
        )}
        <Column grow>
          <Text variant="figure" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails([ownerName, phone]) || "Edit business profile"}
          </Text>
        </Column>
        <Icon name="chevron-right" size={20} color="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: radius.input },
});
