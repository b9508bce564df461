import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import type { DatePickerProps } from "./date-picker-adapter";

/**
 * Opens the dialog once per mount. The library's own component reopens it whenever a callback's
 * identity changes, which resets the user's selection.
 */
export function AndroidDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps) {
  const getInitialValue = useEffectEvent(() => value);
  const confirmSelection = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      onValueChange: (_event, date) => confirmSelection(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
