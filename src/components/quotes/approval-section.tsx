import { Image, StyleSheet } from "react-native";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { formatDateTime } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import type { QuoteApproval } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { APPROVAL_METHOD_PRESENTATION } from "./quote-presentation";

interface ApprovalSectionProps {
  approval: QuoteApproval;
  today: LocalDate;
}

export function ApprovalSection({ approval, today }: ApprovalSectionProps) {
  const { colors } = useTheme();
  const { method, signerName, signerContact, signedAt, amountCents, signaturePng } = approval.data;
  const { icon, summary } = APPROVAL_METHOD_PRESENTATION[method];

  return (
    <Section title="Approved and locked">
      <ListGroup>
        <ListRow
          icon={icon}
          iconTone="success"
          title={signerName}
          subtitle={[formatDateTime(signedAt, today), signerContact].filter(Boolean).join("\n")}
          value={formatMoney(amountCents)}
          valueCaption={summary}
          unsynced={approval.syncState !== "synced"}
        />
        {signaturePng !== undefined && (
          <Image
            accessible
            accessibilityRole="image"
            accessibilityLabel={`Signature of ${signerName}`}
            source={{ uri: `data:image/png;base64,${signaturePng}` }}
            resizeMode="contain"
            tintColor={colors.text}
            style={styles.signature}
          />
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  signature: { height: 48, margin: spacing.md },
});
