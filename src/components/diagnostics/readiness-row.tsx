import { useState } from "react";

import { Badge } from "@/components/shared/badge";
import { Banner } from "@/components/shared/banner";
import { ListRow } from "@/components/shared/list-row";
import { Sheet } from "@/components/shared/sheet";
import { SplitRow } from "@/components/shared/split-row";
import { Text } from "@/components/shared/text";
import type { ReadinessMonitor } from "@/domain/entities";
import { getMonitorLabel } from "@/domain/obd/monitors";

import { formatReadinessSummary } from "./scan-presentation";

interface ReadinessRowProps {
  monitors: readonly ReadinessMonitor[];
}

export function ReadinessRow({ monitors }: ReadinessRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const sortedMonitors = [...monitors].sort(
    (monitor, other) => Number(monitor.ready) - Number(other.ready),
  );

  return (
    <>
      <ListRow
        title="Emissions readiness"
        subtitle={formatReadinessSummary(monitors)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Emissions readiness" onClose={() => setIsOpen(false)}>
        {monitors.every(({ ready }) => ready) ? (
          <Banner tone="success" message="Every self-test has run since codes were last cleared." />
        ) : (
          <Banner
            tone="warning"
            message="Drive from a cold start, in town and on the highway, to finish the self-tests before an emissions test."
          />
        )}
        {sortedMonitors.map(({ name, ready }) => (
          <SplitRow
            key={name}
            trailing={
              <Badge label={ready ? "Ready" : "Not ready"} tone={ready ? "success" : "warning"} />
            }
          >
            <Text variant="bodyMedium">{getMonitorLabel(name)}</Text>
          </SplitRow>
        ))}
      </Sheet>
    </>
  );
}
