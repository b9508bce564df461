import { useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";

import type { FieldSchema } from "@/schemas/fields";

export const AUTOSAVE_INTERVAL_MS = 2000;

/**
 * Saves `text`, if it has changed and is valid: at an interval, when the app leaves the foreground
 * and on unmount. The returned function saves immediately, and resolves to false if `text` is invalid or
 * `saveValue` rejects. `saveValue` must show its own error.
 */
export function useAutosave<Value>(
  text: string,
  schema: FieldSchema<Value>,
  saveValue: (value: Value) => Promise<unknown>,
): () => Promise<boolean> {
  /** Undefined after a failed save, so that the next attempt writes whatever the text is. */
  const savedTextRef = useRef<string | undefined>(text);

  async function saveText(): Promise<boolean> {
    if (text === savedTextRef.current) return true;
    const result = schema.safeParse(text);
    if (!result.success) return false;
    savedTextRef.current = text;
    try {
      await saveValue(result.data);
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
