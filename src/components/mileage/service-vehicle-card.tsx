import { useState } from "react";

import { Badge, type BadgeProps } from "@/components/shared/badge";
import { Banner } from "@/components/shared/banner";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { ProgressBar } from "@/components/shared/progress-bar";
import { Row } from "@/components/shared/row";
import { SubtitleLine } from "@/components/shared/subtitle-line";
import { Text } from "@/components/shared/text";
import type { VehicleYear } from "@/database/repositories/expenses/mileage-log";
import { formatFullDate } from "@/domain/date-format";
import { getYear } from "@/domain/dates";
import { formatPercent } from "@/domain/decimal";
import type { ServiceVehicle } from "@/domain/entities";
import { formatOdometerReadings } from "@/domain/expenses/mileage-log";
import { formatTripMiles } from "@/domain/expenses/trips";
import { useToday } from "@/hooks/time/use-today";

import { ServiceVehicleSheet } from "./service-vehicle-sheet";

interface ServiceVehicleCardProps extends VehicleYear {
  vehicle: ServiceVehicle;
  year: number;
}

function getBadge(
  { vehicle, year, readings, summary }: ServiceVehicleCardProps,
  currentYear: number,
): BadgeProps | undefined {
  const lacksReading = !readings.startOdometer || (year < currentYear && !readings.endOdometer);
  if (lacksReading && summary.tripCount > 0) return { label: "Add odometer", tone: "warning" };
  if (vehicle.data.archivedAt) return { label: "Retired", tone: "neutral" };
  return vehicle.data.inServiceDate ? undefined : { label: "Add date", tone: "warning" };
}

/** One vehicle's miles in a year. Pressing it edits the vehicle and that year's readings. */
export function ServiceVehicleCard(props: ServiceVehicleCardProps) {
  const { vehicle, year, readings, summary, usage } = props;
  const { name, plate, inServiceDate } = vehicle.data;
  const badge = getBadge(props, getYear(useToday()));
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <Card gap="md" onPress={() => setIsEditing(true)}>
        <Column>
          <Row justify="space-between" wrap>
            <Text variant="title">{name}</Text>
            {badge ? (
              <Badge {...badge} />
            ) : (
              <Text variant="control" color="link">
                Edit
              </Text>
            )}
          </Row>
          <SubtitleLine
            text={
              inServiceDate
                ? `In service since ${formatFullDate(inServiceDate)}`
                : "No in-service date"
            }
            plate={plate}
          />
          <SubtitleLine text={formatOdometerReadings(readings)} />
        </Column>
        {usage.businessPercent !== undefined && (
          <Column gap="xs">
            <Text variant="figure">{formatPercent(usage.businessPercent)} business use</Text>
            <ProgressBar
              accessibilityLabel="Business use"
              progress={usage.businessPercent / 100}
              tone="success"
            />
          </Column>
        )}
        <Column gap="xs">
          <KeyValueRow label="Business" value={formatTripMiles(summary.businessMiles)} />
          <KeyValueRow label="Commuting" value={formatTripMiles(summary.commutingMiles)} />
          <KeyValueRow label="Personal and other" value={formatTripMiles(usage.otherMiles)} />
          <KeyValueRow label="Total" value={formatTripMiles(usage.totalMiles)} emphasized />
        </Column>
        {usage.exceedsOdometer && (
          <Banner
            tone="warning"
            message="Your trips add up to more than the odometer moved. Check both readings."
          />
        )}
      </Card>
      {isEditing && (
        <ServiceVehicleSheet
          vehicle={vehicle}
          year={year}
          readings={readings}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
