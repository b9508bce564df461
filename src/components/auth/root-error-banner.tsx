import { type Control, type FieldValues, useFormState } from "react-hook-form";

import { Banner } from "@/components/shared/banner";

interface RootErrorBannerProps<TValues extends FieldValues, TParsed> {
  control: Control<TValues, unknown, TParsed>;
}

/** Shows the form's `root` error, which belongs to no field. */
export function RootErrorBanner<TValues extends FieldValues, TParsed>({
  control,
}: RootErrorBannerProps<TValues, TParsed>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
