import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatLocalTime } from "@spindrift/domain";
import type { ComponentProps, ReactElement } from "react";
import { Platform } from "react-native";

import { Chip } from "../components";
import type { DateTimePickerProps, DateTimePickerService } from "../services/dateTimePicker";

const TEMPLATES = { date: "D MMM YYYY", time: "HH:mm" } as const;

type PickerOptions = Parameters<typeof DateTimePickerAndroid.open>[0] &
  ComponentProps<typeof NativePicker>;

function getPickerOptions(props: DateTimePickerProps): PickerOptions {
  return {
    mode: props.mode,
    value: new Date(props.value),
    timeZoneName: props.timeZone,
    maximumDate: props.maxValue === undefined ? undefined : new Date(props.maxValue),
    onValueChange: (_event, date) => props.onChange(date.getTime()),
  };
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      {...getPickerOptions(props)}
      display="compact"
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}

// Android's pickers are dialogs, for which the library recommends its imperative API.
function AndroidPicker(props: DateTimePickerProps): ReactElement {
  const text = formatLocalTime(props.value, props.timeZone, TEMPLATES[props.mode]);
  return (
    <Chip
      label={text}
      accessibilityLabel={`${props.accessibilityLabel}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...getPickerOptions(props), is24Hour: true })}
    />
  );
}

export const dateTimePickerService: DateTimePickerService = {
  DateTimePicker: Platform.OS === "ios" ? IosPicker : AndroidPicker,
};
