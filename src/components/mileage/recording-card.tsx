import { useState } from "react";

import { Badge } from "@/components/shared/badge";
import { Button } from "@/components/shared/button";
import { Card } from "@/components/shared/card";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import type { Trip } from "@/domain/entities";
import {
  formatTripMiles,
  formatTripRoute,
  formatTripStart,
  roundTrackMiles,
  TRIP_CATEGORY_LABELS,
} from "@/domain/expenses/trips";
import { useEndTrip } from "@/hooks/mileage/use-trip-recording";
import { useAddressAt, useTripTrack } from "@/hooks/mileage/use-trip-track";
import { useToday } from "@/hooks/time/use-today";
import { joinDetails } from "@/utils/text";

import { LocationBanner } from "./location-banner";
import { TripDetailsSheet } from "./trip-details-sheet";

interface RecordingCardProps {
  /** The trip that this device is recording. */
  trip: Trip;
}

export function RecordingCard({ trip }: RecordingCardProps) {
  const { start, purpose, category } = trip.data;
  const today = useToday();
  const track = useTripTrack(trip);
  const startAddress = useAddressAt(track.startPosition);
  const endTrip = useEndTrip();
  const [isEditing, setIsEditing] = useState(false);

  const details = joinDetails([
    track.startPosition ? formatTripRoute(startAddress ?? "") : "Finding your position",
    category !== "business" && TRIP_CATEGORY_LABELS[category],
    purpose,
  ]);

  return (
    <>
      <LocationBanner consequence="so miles aren't being counted" />
      <Card
        tone="info"
        gap="xs"
        onPress={() => setIsEditing(true)}
        footer={
          <Button
            label="End trip"
            icon="flag"
            loading={endTrip.isPending}
            onPress={() => endTrip.mutate()}
          />
        }
      >
        <Row justify="space-between" wrap>
          <Badge label="Recording" tone="info" />
          <Text variant="caption" color="muted">
            {formatTripStart(start, today)}
          </Text>
        </Row>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatTripMiles(roundTrackMiles(track))}
        </Text>
        <Row justify="space-between" wrap>
          <Text variant="caption" color="muted">
            {details}
          </Text>
          {category === "business" && !purpose && (
            <Text variant="captionStrong" color="link">
              Add purpose
            </Text>
          )}
        </Row>
      </Card>
      {isEditing && <TripDetailsSheet trip={trip} onClose={() => setIsEditing(false)} />}
    </>
  );
}
