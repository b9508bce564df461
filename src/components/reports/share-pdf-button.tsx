import { IconButton } from "@/components/shared/icon-button";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";
import type { DocumentLoader } from "@/hooks/documents/use-prepare-document";

interface SharePdfButtonProps {
  loadDocument: DocumentLoader;
}

export function SharePdfButton({ loadDocument }: SharePdfButtonProps) {
  const { shareDocument, isPreparing } = useDocumentActions(loadDocument);
  return (
    <IconButton
      icon="ios-share"
      accessibilityLabel="Share as PDF"
      disabled={isPreparing}
      onPress={shareDocument}
    />
  );
}
