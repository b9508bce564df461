import { Platform } from "react-native";

import { AndroidDatePicker } from "./android-date-picker";
import type { DatePickerAdapter } from "./date-picker-adapter";
import { IosDatePicker } from "./ios-date-picker";

export const DeviceDatePicker: DatePickerAdapter =
  Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
