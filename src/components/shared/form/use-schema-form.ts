import { zodResolver } from "@hookform/resolvers/zod";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod/v3";

import { useStoredValues } from "./use-stored-values";

/** Makes `setValue` mark the form dirty and validate the field. */
export const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** A form that holds the text as typed (`TValues`) and submits the schema's output (`TParsed`). */
export type SchemaForm<TValues extends FieldValues, TParsed> = UseFormReturn<
  TValues,
  unknown,
  TParsed
> & {
  /** Brings the unedited fields up to date. Returns the edited ones that a pull has also changed. */
  mergeStoredValues: () => Path<TValues>[];
};

/** An edit form derives `defaultValues` from a live query: unedited fields follow their changes. */
export function useSchemaForm<TValues extends FieldValues, TParsed>(
  schema: z.ZodType<TParsed, z.ZodTypeDef, TValues>,
  defaultValues: NoInfer<TValues & DefaultValues<TValues>>,
): SchemaForm<TValues, TParsed> {
  const form = useForm<TValues, unknown, TParsed>({ resolver: zodResolver(schema), defaultValues });
  const mergeStoredValues = useStoredValues<TValues, TParsed>(form, defaultValues);
  // Assigning keeps the identity of `form`, which effects depend on.
  return Object.assign(form, { mergeStoredValues });
}
