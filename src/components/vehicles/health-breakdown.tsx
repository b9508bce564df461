import { StyleSheet, View } from "react-native";

import { getServiceIcon } from "@/components/maintenance/service-presentation";
import { Column } from "@/components/shared/column";
import { ListRow } from "@/components/shared/list-row";
import { Text } from "@/components/shared/text";
import type { VehicleListItem } from "@/database/repositories/vehicles/vehicle-health";
import { describeService } from "@/domain/maintenance/service-format";
import { getServiceStatus } from "@/domain/maintenance/service-intervals";
import { describeTroubleCode } from "@/domain/obd/code-descriptions";
import {
  ACTIVE_CODE_PENALTY,
  MAX_HEALTH_SCORE,
  OVERDUE_SERVICE_PENALTY,
} from "@/domain/vehicles/health-score";
import { useVehicleServices } from "@/hooks/maintenance/use-maintenance-records";
import { useToday } from "@/hooks/time/use-today";
import { layout } from "@/theme/metrics";

interface HealthBreakdownProps {
  vehicle: VehicleListItem;
}

export function HealthBreakdown({ vehicle }: HealthBreakdownProps) {
  const today = useToday();
  const { data: services = [] } = useVehicleServices(vehicle.id);
  const overdueServices = services.filter(
    (service) => getServiceStatus(service, today) === "overdue",
  );

  return (
    <Column gap="sm">
      <View style={styles.rows}>
        {vehicle.activeCodes.map((code) => (
          <ListRow
            key={code}
            icon="warning"
            iconTone="danger"
            title={code}
            subtitle={describeTroubleCode(code).summary}
            value={`−${ACTIVE_CODE_PENALTY}`}
          />
        ))}
        {overdueServices.map((service) => (
          <ListRow
            key={service.id}
            icon={getServiceIcon(service.template.service)}
            iconTone="danger"
            title={service.template.name}
            subtitle={describeService(service, today).detail}
            value={`−${OVERDUE_SERVICE_PENALTY}`}
          />
        ))}
        {vehicle.healthScore === MAX_HEALTH_SCORE && (
          <ListRow
            icon="check-circle"
            iconTone="success"
            title="Nothing lowers the score"
            subtitle="No overdue services or active codes on file"
          />
        )}
      </View>
      <Text variant="caption" color="muted">
        {`An overdue service takes off ${OVERDUE_SERVICE_PENALTY} until it's recorded. A trouble code takes off ${ACTIVE_CODE_PENALTY} until a scan no longer finds it.`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -layout.cardPadding },
});
