import { ConflictBadge } from "@/components/conflicts/conflict-badge";
import { FieldDifferenceCard } from "@/components/conflicts/field-difference-card";
import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { Card } from "@/components/shared/card";
import { HeaderHeading } from "@/components/shared/header-heading";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { useOpenRecord } from "@/components/sync/use-open-record";
import type { ConflictDetail } from "@/database/repositories/sync/conflict-review";
import { formatDateTime } from "@/domain/date-format";
import type { ConflictOutcome } from "@/domain/entities";
import { formatEntityName, formatRecordName } from "@/domain/sync/record-labels";
import { useConflictDetail, useReviewConflict } from "@/hooks/sync/use-conflicts";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";
import { formatCount } from "@/utils/text";

const TITLE = "Older version";

export function ConflictDetailScreen({ navigation, route }: RootScreenProps<"ConflictDetail">) {
  const query = useConflictDetail(route.params.conflictId);

  return (
    <QueryView query={query} screenTitle={TITLE} notFoundTitle="Version not found">
      {(conflict) => (
        <ConflictComparison conflict={conflict} onReviewed={() => navigation.goBack()} />
      )}
    </QueryView>
  );
}

interface ConflictComparisonProps {
  conflict: ConflictDetail;
  onReviewed: () => void;
}

function ConflictComparison({ conflict, onReviewed }: ConflictComparisonProps) {
  const { olderVersion, currentVersion, differences } = conflict;
  const today = useToday();
  const openRecord = useOpenRecord(currentVersion);
  const reviewConflict = useReviewConflict();
  const isReviewed = conflict.outcome !== null;
  const hasDifferences = differences.length > 0;

  function submitReview(outcome: ConflictOutcome) {
    reviewConflict.mutate({ conflictId: conflict.id, outcome }, { onSuccess: onReviewed });
  }

  // Each button is under the column of the version that it keeps.
  const footer = (hasDifferences || !isReviewed) && (
    <ButtonRow>
      {hasDifferences && (
        <Button
          label="Restore this version"
          variant="tinted"
          disabled={reviewConflict.isPending}
          onPress={() => submitReview("restored_older")}
        />
      )}
      {!isReviewed && (
        <Button
          label="Keep current"
          disabled={reviewConflict.isPending}
          onPress={() => submitReview("kept_current")}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      title={TITLE}
      headerContent={
        <HeaderHeading
          title={formatRecordName(currentVersion)}
          subtitle={`${formatEntityName(currentVersion.entity)} changed on two devices between syncs`}
          badge={<ConflictBadge outcome={conflict.outcome} />}
        />
      }
      footer={footer}
    >
      <Card>
        <KeyValueRow label="Older version" value={formatDateTime(olderVersion.updatedAt, today)} />
        <KeyValueRow
          label="Current version"
          value={formatDateTime(currentVersion.updatedAt, today)}
        />
      </Card>
      <Section
        title={hasDifferences ? formatCount(differences.length, "difference") : "No differences"}
        action={
          openRecord && !currentVersion.deletedAt
            ? { label: "Open current", onPress: openRecord }
            : undefined
        }
      >
        {differences.map((difference) => (
          <FieldDifferenceCard key={difference.fieldName} difference={difference} />
        ))}
        {!hasDifferences && (
          <Banner tone="success" message="The current version matches this one." />
        )}
      </Section>
    </Screen>
  );
}
