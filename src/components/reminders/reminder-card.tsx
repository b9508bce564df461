import { useNavigation } from "@react-navigation/native";

import { getServicePresentation } from "@/components/maintenance/service-presentation";
import { Badge } from "@/components/shared/badge";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { IconButton } from "@/components/shared/icon-button";
import { Row } from "@/components/shared/row";
import { SplitRow } from "@/components/shared/split-row";
import { SubtitleLine } from "@/components/shared/subtitle-line";
import { Text } from "@/components/shared/text";
import type { ServiceDetail } from "@/database/repositories/maintenance/vehicle-services";
import type { LocalDate } from "@/domain/dates";
import { formatOwnedVehicle } from "@/domain/vehicles/vehicles";

import type { ServiceActions } from "./use-service-actions";

interface ReminderCardProps {
  service: ServiceDetail;
  today: LocalDate;
  actions: ServiceActions;
}

export function ReminderCard({ service, today, actions }: ReminderCardProps) {
  const navigation = useNavigation();
  const { badge, caption } = getServicePresentation(service, today);

  return (
    <Card
      tone={service.reminderList === "dismissed" ? "neutral" : badge.tone}
      onPress={() => navigation.navigate("VehicleDetail", { vehicleId: service.vehicleId })}
      footer={
        <Row gap="xs">
          <Column grow>
            <ReminderButtons service={service} actions={actions} />
          </Column>
          <IconButton
            icon="more-horiz"
            color="muted"
            accessibilityLabel={`More actions for ${service.template.name}`}
            onPress={() => actions.openMenu(service)}
          />
        </Row>
      }
    >
      <Column gap="xs">
        <SplitRow trailing={<Badge {...badge} />}>
          <Text variant="title" numberOfLines={2}>
            {service.template.name}
          </Text>
        </SplitRow>
        <Text numberOfLines={2}>{formatOwnedVehicle(service)}</Text>
        <SubtitleLine text={caption} />
      </Column>
    </Card>
  );
}

/** The next step is the tinted button: sending until a reminder was sent, then booking. */
function ReminderButtons({ service, actions }: Omit<ReminderCardProps, "today">) {
  const openJob = () => actions.openJob(service);

  if (service.reminderList === "booked") {
    return (
      <Button label="Open job" icon="build" variant="neutral" size="small" onPress={openJob} />
    );
  }
  if (service.reminderList === "dismissed") {
    return (
      <Button
        label="Restore reminder"
        icon="restore"
        variant="neutral"
        size="small"
        onPress={() => actions.restoreReminder(service)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        label={service.sentAt ? "Send again" : "Send reminder"}
        variant={service.sentAt ? "neutral" : "tinted"}
        size="small"
        onPress={() => actions.sendReminder(service)}
      />
      <Button
        label="Book job"
        variant={service.sentAt ? "tinted" : "neutral"}
        size="small"
        onPress={openJob}
      />
    </ButtonRow>
  );
}
