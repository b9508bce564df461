import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

/** A form that holds the text as typed (`TValues`) and submits the schema's output (`TParsed`). */
export type SchemaForm<TValues extends FieldValues, TParsed> = UseFormReturn<
  TValues,
  unknown,
  TParsed
>;

export function useSchemaForm<TValues extends FieldValues, TParsed>(
  schema: z.ZodType<TParsed, TValues>,
  defaultValues: NoInfer<TValues & DefaultValues<TValues>>,
): SchemaForm<TValues, TParsed> {
  return useForm<TValues, unknown, TParsed>({ resolver: zodResolver(schema), defaultValues });
}
