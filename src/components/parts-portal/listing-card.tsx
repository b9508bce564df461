import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { Icon } from "@/components/shared/icon";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import {
  createPartDraft,
  formatListingPrice,
  type PartListing,
} from "@/domain/inventory/part-listings";
import { useOpenWebPage } from "@/hooks/device/use-open-web-page";
import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

const THUMBNAIL_SIZE = 72;

interface ListingCardProps {
  listing: PartListing;
}

export function ListingCard({ listing }: ListingCardProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const openWebPage = useOpenWebPage();

  return (
    <Card
      onPress={() => openWebPage(listing.url)}
      footer={
        <ButtonRow>
          <Button
            label="Open listing"
            icon="open-in-new"
            variant="neutral"
            size="small"
            onPress={() => openWebPage(listing.url)}
          />
          <Button
            label="Save as part"
            icon="add"
            variant="tinted"
            size="small"
            onPress={() => navigation.navigate("PartForm", { draft: createPartDraft(listing) })}
          />
        </ButtonRow>
      }
    >
      <Row gap="md" align="flex-start">
        <View style={[styles.thumbnail, { backgroundColor: colors.fill }]}>
          <Icon name="image" color="muted" />
          {listing.image ? (
            <Image
              source={listing.image}
              recyclingKey={listing.url}
              accessible={false}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </View>
        <Column grow gap="xs">
          <Text variant="bodyStrong" numberOfLines={3}>
            {listing.title}
          </Text>
          <Text variant="figure">{formatListingPrice(listing)}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.smallButton,
    overflow: "hidden",
  },
});
