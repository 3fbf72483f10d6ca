import type { ComponentType } from "react";

export type DateTimePickerProps = {
  accessibilityLabel: string;
  /** `date` changes the day of `value` and keeps its time of day; `time` does the reverse. */
  mode: "date" | "time";
  value: number;
  timeZone: string;
  /** The last day that `date` mode offers. */
  maxValue?: number;
  onChange: (value: number) => void;
};

/** `DateTimePicker` shows its value as a compact button that opens the platform's picker. */
export type DateTimePickerService = { DateTimePicker: ComponentType<DateTimePickerProps> };
