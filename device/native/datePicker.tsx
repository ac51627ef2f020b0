// The platform's own date picker.
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import type { CalendarProps, DatePicker } from "../types";

function InlineCalendar({ onChange, ...props }: CalendarProps) {
  return <DateTimePicker {...props} display="inline" onValueChange={(_, date) => onChange(date)} />;
}

function openDialog({ onChange, ...props }: Omit<CalendarProps, "locale">): void {
  DateTimePickerAndroid.open({ ...props, onValueChange: (_, date) => onChange(date) });
}

export const datePicker: DatePicker =
  Platform.OS === "android"
    ? { kind: "dialog", open: openDialog }
    : { kind: "inline", Calendar: InlineCalendar };
