import { useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";

import type { FieldSchema } from "@/schemas/fields";
import { runAsOverwrite } from "@/stores/overwrite-store";

export const AUTOSAVE_INTERVAL_MS = 2000;

/**
 * Saves `text`, if it has changed and is valid: at an interval, when the app leaves the foreground
 * and on unmount. The returned function saves immediately, and resolves to false if `text` is
 * invalid or `saveValue` rejects. `saveValue` must show its own error. If a pull has changed
 * `storedValue`, the save keeps the pulled version as a conflict.
 */
export function useAutosave<Value>(
  text: string,
  schema: FieldSchema<Value>,
  storedValue: Value,
  saveValue: (value: Value) => Promise<unknown>,
): () => Promise<boolean> {
  /** Undefined after a failed save, so that the next attempt writes whatever the text is. */
  const savedTextRef = useRef<string | undefined>(text);
  /** The initial value and those saved here. Any other stored value is another device's. */
  const localValuesRef = useRef(new Set([storedValue]));

  async function saveText(): Promise<boolean> {
    if (text === savedTextRef.current) return true;
    const result = schema.safeParse(text);
    if (!result.success) return false;
    savedTextRef.current = text;
    const isOverwrite = !localValuesRef.current.has(storedValue);
    localValuesRef.current.add(result.data);
    try {
      await (isOverwrite ? runAsOverwrite(() => saveValue(result.data)) : saveValue(result.data));
      return true;
    } catch {
      savedTextRef.current = undefined;
      return false;
    }
  }

  const saveLatestText = useEffectEvent(() => void saveText());

  useEffect(() => {
    const intervalId = setInterval(() => saveLatestText(), AUTOSAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", () => saveLatestText());
    return () => {
      clearInterval(intervalId);
      subscription.remove();
      saveLatestText();
    };
  }, []);

  return saveText;
}
