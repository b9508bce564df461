import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import {
  usePendingUploadCount,
  useRejectedUploadCount,
  useRetryUploads,
  useUploadPhase,
} from "@/hooks/media/use-media-uploads";
import type { SyncPhase } from "@/sync/sync-scheduler";
import { formatCount } from "@/utils/text";

const PHASE_MESSAGES: Record<SyncPhase, string> = {
  idle: "Uploading now",
  syncing: "Uploading now",
  offline: "Saved on this phone until you're back online",
  failed: "The last try failed. Jackstand keeps trying.",
  sessionExpired: "Sign in again to upload",
  updateRequired: "Update Jackstand to upload",
};

/** Renders nothing while the server has every image. */
export function MediaUploadsSection() {
  const pendingCount = usePendingUploadCount();
  const rejectedCount = useRejectedUploadCount();
  const phase = useUploadPhase();
  const retryUploads = useRetryUploads();
  if (pendingCount === 0) return null;

  const waitingCount = pendingCount - rejectedCount;
  const canRetry = phase === "failed" || (phase === "idle" && rejectedCount > 0);
  const retryAction = {
    label: "Try again",
    accessibilityLabel: "Try uploading again",
    onPress: () => retryUploads.mutate(),
  };

  return (
    <Section title="Photo uploads" action={canRetry ? retryAction : undefined}>
      <ListGroup>
        {waitingCount > 0 && (
          <ListRow
            icon="cloud-upload"
            iconTone="warning"
            title={`${formatCount(waitingCount, "photo")} to upload`}
            subtitle={PHASE_MESSAGES[phase]}
          />
        )}
        {rejectedCount > 0 && (
          <ListRow
            icon="broken-image"
            iconTone="danger"
            title={`${formatCount(rejectedCount, "photo")} refused by the server`}
            subtitle="Too large or damaged. This phone holds the only copy."
          />
        )}
      </ListGroup>
    </Section>
  );
}
