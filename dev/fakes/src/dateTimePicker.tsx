import { formatLocalTime } from "@spindrift/domain";
import type {
  DateTimePickerProps,
  DateTimePickerService,
} from "@spindrift/mobile/src/services/dateTimePicker";
import type { ReactElement } from "react";
import { TextInput } from "react-native";

/** "2025-08-25" or "07:00", the formats of HTML's date and time inputs. */
export function formatPickerText({ mode, value, timeZone }: DateTimePickerProps): string {
  return formatLocalTime(value, timeZone, mode === "date" ? "YYYY-MM-DD" : "HH:mm");
}

/** Calls `onChange` when `text` is complete. The UTC offset of the current value is kept. */
export function applyPickerText(props: DateTimePickerProps, text: string): void {
  const day = formatPickerText({ ...props, mode: "date" });
  const time = formatPickerText({ ...props, mode: "time" });
  const wallClock = props.mode === "date" ? `${text}T${time}` : `${day}T${text}`;
  const offsetMs = Date.parse(`${wallClock}Z`) - Date.parse(`${day}T${time}Z`);
  if (!Number.isNaN(offsetMs)) props.onChange(props.value + offsetMs);
}

function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={props.accessibilityLabel}
      value={formatPickerText(props)}
      onChangeText={(text) => applyPickerText(props, text)}
    />
  );
}

export const fakeDateTimePicker: DateTimePickerService = { DateTimePicker };
