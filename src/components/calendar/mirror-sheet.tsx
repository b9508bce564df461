import { Column } from "@/components/shared/column";
import { SwitchRow } from "@/components/shared/form/switch-row";
import { Sheet } from "@/components/shared/sheet";
import { Text } from "@/components/shared/text";
import { useIsMirrorEnabled, useSetMirrorEnabled } from "@/hooks/calendar/use-calendar-mirror";

import { MirrorProblemBanner } from "./mirror-problem-banner";

interface MirrorSheetProps {
  onClose: () => void;
}

export function MirrorSheet({ onClose }: MirrorSheetProps) {
  const isEnabled = useIsMirrorEnabled();
  const setEnabled = useSetMirrorEnabled();

  return (
    <Sheet visible title="Phone calendar" onClose={onClose}>
      <Column gap="md">
        <SwitchRow
          label="Show visits in my calendar"
          hint="The past month and the year ahead"
          value={isEnabled}
          onChange={(value) => setEnabled.mutate(value)}
        />
        <MirrorProblemBanner isRequestDenied={setEnabled.data === "denied"} />
        <Text variant="caption" color="muted">
          Visits go in a calendar named Jackstand on this phone. Make changes here, and that
          calendar follows. Switching this off removes them and leaves your own events alone.
        </Text>
      </Column>
    </Sheet>
  );
}
