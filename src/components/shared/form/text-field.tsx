import type { FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";

import { InputField, type KeyboardFieldProps } from "./input-field";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } satisfies TextInputProps;
const PROPER_NOUN = { autoCapitalize: "words", autoCorrect: false } satisfies TextInputProps;

const PRESETS = {
  text: { autoCapitalize: "sentences" },
  multiline: { autoCapitalize: "sentences", multiline: true },
  paragraphs: { autoCapitalize: "sentences", multiline: true, numberOfLines: 6 },
  words: PROPER_NOUN,
  name: { ...PROPER_NOUN, autoComplete: "name" },
  company: { ...PROPER_NOUN, autoComplete: "organization" },
  address: { ...PROPER_NOUN, autoComplete: "street-address" },
  phone: { keyboardType: "phone-pad", autoComplete: "tel" },
  email: { ...VERBATIM, keyboardType: "email-address", autoComplete: "email" },
  username: { ...VERBATIM, keyboardType: "email-address", autoComplete: "username" },
  url: { ...VERBATIM, keyboardType: "url", autoComplete: "url" },
  code: { autoCapitalize: "characters", autoCorrect: false, autoComplete: "off" },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<TValues extends FieldValues, TParsed> extends KeyboardFieldProps<
  TValues,
  TParsed
> {
  /** Selects the keyboard, capitalization and autofill hint. */
  preset?: keyof typeof PRESETS;
}

export function TextField<TValues extends FieldValues, TParsed>({
  preset = "text",
  ...fieldProps
}: TextFieldProps<TValues, TParsed>) {
  return <InputField {...fieldProps} inputProps={PRESETS[preset]} />;
}
