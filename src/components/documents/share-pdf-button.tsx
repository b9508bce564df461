import { IconButton } from "@/components/shared/icon-button";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";
import type { DocumentLoader } from "@/hooks/documents/use-prepare-document";

interface SharePdfButtonProps {
  loadDocument: DocumentLoader;
  accessibilityLabel?: string;
}

export function SharePdfButton({
  loadDocument,
  accessibilityLabel = "Share as PDF",
}: SharePdfButtonProps) {
  const { shareDocument, isPreparing } = useDocumentActions(loadDocument);
  return (
    <IconButton
      icon="ios-share"
      accessibilityLabel={accessibilityLabel}
      disabled={isPreparing}
      onPress={shareDocument}
    />
  );
}
