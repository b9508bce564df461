import { useEffect, useRef } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { useSheetStore } from "@/stores/sheet-store";
import { listKeys } from "@/utils/collections";
import { isDeepEqual } from "@/utils/equality";

/** Makes `reset` replace only the default values, which decide whether the form is dirty. */
const KEEP_FORM_STATE = {
  keepValues: true,
  keepDirty: true,
  keepErrors: true,
  keepTouched: true,
  keepIsSubmitted: true,
  keepSubmitCount: true,
};

function listChangedFields<TValues extends FieldValues>(
  values: TValues,
  other: TValues,
): Path<TValues>[] {
  const fields: Record<Path<TValues>, unknown> = { ...values, ...other };
  return listKeys(fields).filter((name) => !isDeepEqual(values[name], other[name]));
}

/**
 * Merges changes of `storedValues`, as a pull makes them, into an open form: a field that the user
 * has not edited takes the new value, so saving cannot revert it. The returned function merges
 * what is still outstanding, and lists the fields that both sides changed to different values.
 */
export function useStoredValues<TValues extends FieldValues, TParsed>(
  form: UseFormReturn<TValues, unknown, TParsed>,
  storedValues: TValues,
): () => Path<TValues>[] {
  /** For each field, the last stored value that the form held. */
  const baseValuesRef = useRef(storedValues);
  const isSheetOpen = useSheetStore((state) => state.openSheetIds.length > 0);

  function mergeField(name: Path<TValues>): void {
    const value = form.getValues(name);
    if (isDeepEqual(value, baseValuesRef.current[name]) || isDeepEqual(value, storedValues[name])) {
      baseValuesRef.current = { ...baseValuesRef.current, [name]: storedValues[name] };
      form.setValue(name, storedValues[name]);
      form.reset(baseValuesRef.current, KEEP_FORM_STATE);
    }
  }

  useEffect(() => {
    listChangedFields(baseValuesRef.current, storedValues)
      // A sheet may be editing an item of a list by its index, which a merge could shift.
      .filter((name) => !(isSheetOpen && Array.isArray(storedValues[name])))
      .forEach(mergeField);
  });

  return () => {
    listChangedFields(baseValuesRef.current, storedValues).forEach(mergeField);
    return listChangedFields(baseValuesRef.current, storedValues);
  };
}
