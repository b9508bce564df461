import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ActionSheet, type SheetAction } from "@/components/shared/action-sheet";
import { IconButton } from "@/components/shared/icon-button";
import type { InspectionDetail } from "@/database/repositories/inspection-queries";
import { deriveInspectionId, listFindings } from "@/domain/inspections";
import { useDeleteRecord } from "@/hooks/database/use-record";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";
import type { DocumentLoader } from "@/hooks/documents/use-prepare-document";
import { useQuoteFindings } from "@/hooks/inspections/use-quote-findings";

interface InspectionMenuProps {
  detail: InspectionDetail;
  loadDocument: DocumentLoader;
}

export function InspectionMenu({ detail, loadDocument }: InspectionMenuProps) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { previewDocument, isPreparing } = useDocumentActions(loadDocument);
  const quoteFindings = useQuoteFindings(detail);
  const deleteInspection = useDeleteRecord("inspection", "Inspection deleted");
  const canQuoteAgain = detail.quote !== undefined && listFindings(detail.items).length > 0;

  const quoteAction: SheetAction = {
    label: "Quote findings again",
    description: "Starts a new quote. The earlier one is kept.",
    icon: "request-quote",
    onPress: () => quoteFindings.mutate(),
  };
  const deleteAction: SheetAction = {
    label: "Delete inspection",
    description: "Its photos stay on the job.",
    icon: "delete",
    destructive: true,
    onPress: () => {
      deleteInspection.mutate(deriveInspectionId(detail.key));
      navigation.goBack();
    },
  };

  return (
    <>
      <IconButton
        icon="picture-as-pdf"
        accessibilityLabel="Preview report"
        disabled={isPreparing}
        onPress={previewDocument}
      />
      <IconButton
        icon="more-vert"
        accessibilityLabel="More actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title="Inspection"
        actions={canQuoteAgain ? [quoteAction, deleteAction] : [deleteAction]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
