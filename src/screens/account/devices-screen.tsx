import { DeviceRow } from "@/components/account/device-row";
import { Card } from "@/components/shared/card";
import { ListGroup } from "@/components/shared/list-group";
import { RequestErrorState } from "@/components/shared/request-error-state";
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
    return <RequestErrorState title="Couldn't load your devices" error={error} onRetry={refetch} />;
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
