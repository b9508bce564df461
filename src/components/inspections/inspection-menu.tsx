import { useDeleteAction } from "@/components/records/use-delete-action";
import type { SheetAction } from "@/components/shared/action-sheet";
import { IconButton } from "@/components/shared/icon-button";
import { MenuButton } from "@/components/shared/menu-button";
import type { InspectionDetail } from "@/database/repositories/inspections/inspection-queries";
import { deriveInspectionId, listFindings } from "@/domain/inspections/inspections";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";
import type { DocumentLoader } from "@/hooks/documents/use-prepare-document";
import { useQuoteFindings } from "@/hooks/inspections/use-quote-findings";

interface InspectionMenuProps {
  detail: InspectionDetail;
  loadDocument: DocumentLoader;
}

export function InspectionMenu({ detail, loadDocument }: InspectionMenuProps) {
  const { previewDocument, isPreparing } = useDocumentActions(loadDocument);
  const quoteFindings = useQuoteFindings(detail);
  const deleteAction = useDeleteAction({
    entity: "inspection",
    id: deriveInspectionId(detail.key),
    noun: "Inspection",
    description: "Its photos stay on the job.",
  });
  const canQuoteAgain = detail.quote !== undefined && listFindings(detail.items).length > 0;

  const quoteAction: SheetAction = {
    label: "Quote findings again",
    description: "Starts a new quote. The earlier one is kept.",
    icon: "request-quote",
    onPress: () => quoteFindings.mutate(),
  };

  return (
    <>
      <IconButton
        icon="picture-as-pdf"
        accessibilityLabel="Preview report"
        disabled={isPreparing}
        onPress={previewDocument}
      />
      <MenuButton title="Inspection" actions={[canQuoteAgain && quoteAction, deleteAction]} />
    </>
  );
}
