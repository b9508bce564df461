import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { DepositsSection } from "@/components/billing/deposits-section";
import { DocumentNotes } from "@/components/documents/document-notes";
import { DocumentSections } from "@/components/documents/document-sections";
import { TotalsCard } from "@/components/documents/totals-card";
import { useBillingDocument } from "@/components/documents/use-billing-document";
import { LineItemList } from "@/components/line-items/line-item-list";
import { Badge } from "@/components/shared/badge";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { HeaderFigure } from "@/components/shared/header-figure";
import { IconButton } from "@/components/shared/icon-button";
import { MenuButton } from "@/components/shared/menu-button";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { formatDocumentCaption } from "@/domain/billing/documents";
import { formatMoney } from "@/domain/money";
import { getQuoteStatus, isOpenStage } from "@/domain/quotes/quotes";
import { getQuoteSendOptions } from "@/hooks/documents/billing-send-options";
import { useToday } from "@/hooks/time/use-today";

import { ApprovalSection } from "./approval-section";
import { ExtendQuoteSheet } from "./extend-quote-sheet";
import { LinkedQuotesSection } from "./linked-quotes-section";
import { getQuoteActionLayout } from "./quote-action-layout";
import { QuoteBanners } from "./quote-banners";
import { QuoteDetailsSection } from "./quote-details-section";
import { formatQuoteDate, getQuoteBadge } from "./quote-presentation";
import { RecordApprovalSheet } from "./record-approval-sheet";
import { useQuoteActions } from "./use-quote-actions";

interface QuoteDetailViewProps {
  quote: QuoteDetail;
}

export function QuoteDetailView({ quote }: QuoteDetailViewProps) {
  const navigation = useNavigation();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<"extension" | "approval">();
  const [showsMargin, setShowsMargin] = useState(true);
  const { previewDocument, openSendSheet, sendSheet } = useBillingDocument(
    getQuoteSendOptions(quote),
  );

  const { data, approval } = quote;
  const status = getQuoteStatus(quote, today);
  const { header, footer, menu } = getQuoteActionLayout(quote, status);
  const actions = useQuoteActions(quote, status, {
    onSend: openSendSheet,
    onExtend: () => setOpenSheet("extension"),
    onRecordApproval: () => setOpenSheet("approval"),
    onCaptureSignature: () => {
      // The client may still hold the phone when the signature screen closes.
      setShowsMargin(false);
      navigation.navigate("QuoteSignature", { quoteId: quote.id });
    },
  });
  const menuActions = menu.map((name) => actions[name]);
  if (!showsMargin) {
    menuActions.unshift({
      label: "Show margins",
      icon: "visibility",
      onPress: () => setShowsMargin(true),
    });
  }

  function closeSheet() {
    setOpenSheet(undefined);
  }

  return (
    <Screen
      title={data.number ?? "Quote"}
      actions={
        <>
          <IconButton
            icon={actions[header].icon}
            accessibilityLabel={actions[header].label}
            onPress={actions[header].onPress}
          />
          <MenuButton title={data.number ?? "Quote"} actions={menuActions} />
        </>
      }
      headerContent={
        <HeaderFigure
          label={`${data.parentQuoteId ? "Extra work" : "Total"} · ${formatQuoteDate(quote, today)}`}
          value={formatMoney(data.totalCents)}
          caption={formatDocumentCaption(data)}
          badge={<Badge {...getQuoteBadge(quote, today)} />}
        />
      }
      footer={
        <ButtonRow>
          {footer.map((name) => (
            <Button
              key={name}
              label={actions[name].label}
              variant={name === footer.at(-1) ? "primary" : "tinted"}
              onPress={actions[name].onPress}
            />
          ))}
        </ButtonRow>
      }
    >
      <QuoteBanners quote={quote} status={status} onExtend={actions.extend.onPress} />
      {approval && <ApprovalSection approval={approval} today={today} />}
      <Section
        title={data.title ?? "Line items"}
        action={{ label: "Preview PDF", onPress: previewDocument }}
      >
        <LineItemList
          lineItems={data.lineItems}
          vehicles={data.vehicles}
          showsMargin={showsMargin}
        />
        <TotalsCard document={data} />
      </Section>
      <DepositsSection
        quoteId={quote.id}
        totalCents={data.totalCents}
        canRecord={data.totalCents > 0 && isOpenStage(quote.stage)}
      />
      <LinkedQuotesSection
        quote={quote}
        today={today}
        onAddSupplement={actions.addSupplement.onPress}
      />
      <DocumentNotes notes={data.notes} />
      <QuoteDetailsSection quote={quote} />
      <DocumentSections entity="quote" record={quote} locked={approval !== undefined} />

      {openSheet === "extension" && (
        <ExtendQuoteSheet quote={quote} today={today} onClose={closeSheet} />
      )}
      {openSheet === "approval" && (
        <RecordApprovalSheet quote={quote} today={today} onClose={closeSheet} />
      )}
      {sendSheet}
    </Screen>
  );
}
