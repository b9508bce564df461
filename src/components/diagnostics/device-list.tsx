import type { DiscoveredDevice } from "@/adapters/bluetooth/bluetooth-adapter";
import { Card } from "@/components/shared/card";
import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { ScanController } from "@/obd/scan-controller";
import type { DiscoveryState } from "@/obd/scan-state";

import { NumberedSteps } from "./numbered-steps";
import { ScanFailureView } from "./scan-failure-view";
import { StepSpinner } from "./step-spinner";

const PAIRING_STEPS = [
  "Plug the adapter in under the dash",
  "Turn the ignition on",
  "Pick your adapter, just this once",
];

interface DeviceListProps {
  state: DiscoveryState;
  controller: ScanController;
}

export function DeviceList({ state: { devices, isSearching }, controller }: DeviceListProps) {
  const recognizedDevices = devices.filter(({ isRecognized }) => isRecognized);
  const otherDevices = devices.filter(({ isRecognized }) => !isRecognized);

  function renderDevice(device: DiscoveredDevice) {
    return (
      <ListRow
        key={device.id}
        icon={device.isRecognized ? "bluetooth" : "devices-other"}
        iconTone={device.isRecognized ? "info" : "neutral"}
        title={device.name}
        subtitle={device.isRecognized ? "Tap to pair and scan" : undefined}
        onPress={() => controller.pairDevice(device)}
      />
    );
  }

  return (
    <>
      {isSearching || recognizedDevices.length > 0 ? (
        <>
          <Card>
            <NumberedSteps steps={PAIRING_STEPS} />
          </Card>
          <Section title="Adapters nearby">
            <ListGroup>
              {recognizedDevices.map(renderDevice)}
              {isSearching && <ListRow leading={<StepSpinner />} title="Searching…" />}
            </ListGroup>
          </Section>
        </>
      ) : (
        <ScanFailureView failure="noAdapter" controller={controller} />
      )}
      {otherDevices.length > 0 && (
        <Section title="Other devices">
          <ExpandableListGroup items={otherDevices} renderItem={renderDevice} />
        </Section>
      )}
    </>
  );
}
