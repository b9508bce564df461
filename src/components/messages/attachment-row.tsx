import { StyleSheet } from "react-native";

import { Column } from "@/components/shared/column";
import { Icon } from "@/components/shared/icon";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";
import type { DocumentLoader } from "@/hooks/documents/use-prepare-document";
import { layout, radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface AttachmentRowProps {
  label: string;
  loadDocument: DocumentLoader;
}

/** The PDF that goes with a message. Pressing it opens the preview. */
export function AttachmentRow({ label, loadDocument }: AttachmentRowProps) {
  const { colors } = useTheme();
  const { previewDocument, isPreparing } = useDocumentActions(loadDocument);

  return (
    <Touchable
      accessibilityLabel="Preview the attachment"
      onPress={previewDocument}
      style={[styles.row, { backgroundColor: colors.fill }]}
    >
      <Icon name="picture-as-pdf" color="danger" />
      <Column grow>
        <Text variant="bodyStrong">{label} attached</Text>
      </Column>
      <Text variant="control" color="link">
        {isPreparing ? "Opening…" : "Preview"}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: layout.cardGap,
    minHeight: layout.touchTarget,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
});
