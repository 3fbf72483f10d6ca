import { expect, it, jest } from "@jest/globals";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { dateTimePickerService } from "./dateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { DateTimePicker } = dateTimePickerService;
const value = Date.parse("2025-08-24T21:00Z");

/** Returns the options that the library received on this platform. */
function openPicker(onChange: (value: number) => void) {
  render(
    <DateTimePicker
      accessibilityLabel="Date"
      mode="date"
      value={value}
      timeZone="Australia/Brisbane"
      onChange={onChange}
    />,
  );
  if (Platform.OS === "ios") return screen.getByLabelText("Date").props;
  fireEvent.press(screen.getByRole("button", { name: "Date, 25 Aug 2025" }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it("opens on the value in its time zone", () => {
  expect(openPicker(jest.fn())).toMatchObject({
    mode: "date",
    value: new Date(value),
    timeZoneName: "Australia/Brisbane",
  });
});

it("reports the picked value in epoch milliseconds", () => {
  const onChange = jest.fn();
  openPicker(onChange).onValueChange({}, new Date(1000));
  expect(onChange).toHaveBeenCalledWith(1000);
});
