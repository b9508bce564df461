import { useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Card } from "@/components/shared/card";
import type { SchemaForm } from "@/components/shared/form/use-schema-form";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import type { SignatureFormValues } from "@/schemas/quote-schema";
import { layout } from "@/theme/metrics";

import { SignaturePad } from "./signature-pad";

interface SignatureFieldProps {
  form: SchemaForm<SignatureFormValues, SignatureFormValues>;
}

/** Subscribes to the strokes directly, so that drawing does not render the list of lines again. */
export function SignatureField({ form }: SignatureFieldProps) {
  const { control } = form;
  const {
    field: { value: strokes, onChange: setStrokes },
  } = useController({ control, name: "strokes" });
  const signerName = useWatch({ control, name: "signerName" }).trim();

  return (
    <Section
      title={signerName ? `${signerName}, sign below` : "Sign below"}
      action={{
        label: "Clear",
        accessibilityLabel: "Clear signature",
        onPress: () => setStrokes([]),
      }}
    >
      <Card padded={false} gap="none">
        <SignaturePad
          strokes={strokes}
          onChange={(updateStrokes) => setStrokes(updateStrokes(form.getValues("strokes")))}
        />
        <Text variant="caption" color="muted" style={styles.consent}>
          I approve the work and the total shown above.
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  consent: { paddingHorizontal: layout.cardPadding, paddingBottom: layout.cardPadding },
});
