import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { useAdapters } from "@/adapters/adapters-context";
import { DocumentNotes } from "@/components/documents/document-notes";
import { TotalsCard } from "@/components/documents/totals-card";
import { LineItemList } from "@/components/line-items/line-item-list";
import { Button } from "@/components/shared/button";
import { confirmDiscard } from "@/components/shared/form/confirm-discard";
import { TextField } from "@/components/shared/form/text-field";
import { useFormSubmit } from "@/components/shared/form/use-form-submit";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { HeaderFigure } from "@/components/shared/header-figure";
import { Screen } from "@/components/shared/screen";
import { Text } from "@/components/shared/text";
import type { QuoteDetail } from "@/database/repositories/quotes/quote-details";
import { formatDocumentVehicles } from "@/domain/billing/documents";
import type { LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { useApproveQuote } from "@/hooks/quotes/use-quote-mutations";
import { useSettings } from "@/hooks/settings/use-settings";
import { type SignatureFormValues, signatureSchema } from "@/schemas/quote-schema";
import { joinDetails } from "@/utils/text";

import { formatQuoteDate } from "./quote-presentation";
import { SignatureField } from "./signature-field";
import { encodeSignaturePng } from "./signature-image";

interface SignatureFormProps {
  quote: QuoteDetail;
  today: LocalDate;
}

/** The client holds the phone on this screen, so it must never show a cost or a margin. */
export function SignatureForm({ quote, today }: SignatureFormProps) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { data } = quote;
  const { data: settings } = useSettings();
  // Approving a draft stores the current terms, so those are the ones to show.
  const terms = quote.stage === "draft" ? settings?.documents.terms : data.terms;
  const [showsNameField, setShowsNameField] = useState(!data.billTo?.name);
  const form = useSchemaForm(signatureSchema, { signerName: data.billTo?.name ?? "", strokes: [] });
  const { errors, isDirty } = useFormState({ control: form.control });
  const approveQuote = useApproveQuote(quote);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [padOffset, setPadOffset] = useState(0);

  async function submitSignature({ signerName, strokes }: SignatureFormValues) {
    await approveQuote.mutateAsync({
      method: "signature",
      signerName,
      signedAt: new Date().toISOString(),
      signaturePng: encodeSignaturePng(strokes),
      amountCents: data.totalCents,
    });
    haptics.notifySuccess();
  }

  const { submitForm, isSubmitting } = useFormSubmit(form, submitSignature);
  usePreventRemove(isDirty, async (event) => {
    if (await confirmDiscard()) navigation.dispatch(event.data.action);
  });

  async function submitOrShowPad() {
    await submitForm();
    // Under a long quote, the pad starts outside the visible area.
    if (form.getFieldState("strokes").invalid) scrollRef.current?.scrollTo({ y: padOffset });
  }

  return (
    <Screen
      title="Approve quote"
      navigationButton="close"
      scrollRef={scrollRef}
      headerContent={
        <HeaderFigure
          label={joinDetails([data.number ?? "Quote", formatQuoteDate(quote, today)])}
          value={formatMoney(data.totalCents)}
          caption={joinDetails([
            formatDocumentVehicles(data.vehicles),
            data.taxCents > 0 && `includes ${formatMoney(data.taxCents)} tax`,
          ])}
        />
      }
      footer={
        <>
          {errors.strokes && (
            <Text accessibilityRole="alert" variant="captionStrong" color="danger" align="center">
              {errors.strokes.message}
            </Text>
          )}
          <Button
            label={`Approve ${formatMoney(data.totalCents)}`}
            icon="draw"
            loading={isSubmitting}
            onPress={submitOrShowPad}
          />
        </>
      }
    >
      <LineItemList lineItems={data.lineItems} vehicles={data.vehicles} />
      {data.discountCents > 0 && <TotalsCard document={data} />}
      <DocumentNotes notes={data.notes} />
      <View onLayout={(event) => setPadOffset(event.nativeEvent.layout.y)}>
        <SignatureField form={form} />
      </View>
      {showsNameField ? (
        <TextField control={form.control} name="signerName" label="Your name" preset="name" last />
      ) : (
        <Button
          label="Someone else is signing"
          variant="link"
          size="small"
          onPress={() => setShowsNameField(true)}
        />
      )}
      <DocumentNotes title="Terms" notes={terms} />
    </Screen>
  );
}
