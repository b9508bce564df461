import { DeviceRow } from "@/components/account/device-row";
import { Card } from "@/components/shared/card";
import { ErrorState } from "@/components/shared/error-state";
import { ListGroup } from "@/components/shared/list-group";
import { getRequestErrorMessage } from "@/components/shared/request-error-message";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { SkeletonList } from "@/components/shared/skeleton-list";
import { Text } from "@/components/shared/text";
import { useDeviceSessions } from "@/hooks/account/use-account";

export function DevicesScreen() {
  return (
    <Screen title="Devices">
      <DeviceSections />
    </Screen>
  );
}

function DeviceSections() {
  const { data: sessions, error, refetch } = useDeviceSessions();

  if (error) {
    return (
      <ErrorState
        title="Couldn't load your devices"
        message={getRequestErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }
  if (!sessions) return <SkeletonList />;

  const currentSession = sessions.find(({ isCurrent }) => isCurrent);
  const otherSessions = sessions.filter(({ isCurrent }) => !isCurrent);

  return (
    <>
      {currentSession && (
        <Section title="This phone">
          <ListGroup>
            <DeviceRow session={currentSession} />
          </ListGroup>
        </Section>
      )}
      <Section title="Other devices">
        {otherSessions.length > 0 ? (
          <ListGroup>
            {otherSessions.map((session) => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </ListGroup>
        ) : (
          <Card>
            <Text color="muted">
              No other device is signed in. Sign in on another phone to see the same work on both.
            </Text>
          </Card>
        )}
      </Section>
    </>
  );
}
