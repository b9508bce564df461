import { Banner } from "@/components/shared/banner";
import type { DocumentKind } from "@/domain/billing/documents";
import { useAssignDocumentNumbers } from "@/hooks/documents/use-document-content";
import { useReservedNumbers } from "@/hooks/numbers/use-numbers";

interface UnnumberedBannerProps {
  kind: DocumentKind;
  /** The first sentence, which names the documents that have no number. */
  summary: string;
}

/** Explains a missing number, and offers to assign one once numbers are reserved again. */
export function UnnumberedBanner({ kind, summary }: UnnumberedBannerProps) {
  const { data: reservedNumbers } = useReservedNumbers(kind);
  const assignNumbers = useAssignDocumentNumbers();

  if (!reservedNumbers) return null;
  if (reservedNumbers.remainingCount === 0) {
    return (
      <Banner
        tone="warning"
        icon="tag"
        message={`${summary} This phone has run out of ${kind} numbers, and gets more when it's back online.`}
      />
    );
  }
  return (
    <Banner
      tone="info"
      icon="tag"
      message={summary}
      action={{ label: "Assign now", onPress: () => assignNumbers.mutate(kind) }}
    />
  );
}
