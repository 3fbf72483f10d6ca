import { applyPickerText, formatPickerText } from "@spindrift/fakes/src/dateTimePicker";
import type {
  DateTimePickerProps,
  DateTimePickerService,
} from "@spindrift/mobile/src/services/dateTimePicker";
import { FONTS, useSystemPalette, useThemeColors } from "@spindrift/mobile/src/theme";
import type { ReactElement } from "react";

function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const colors = useThemeColors();
  return (
    <input
      type={props.mode}
      aria-label={props.accessibilityLabel}
      value={formatPickerText(props)}
      max={props.maxValue && formatPickerText({ ...props, value: props.maxValue })}
      onChange={(event) => applyPickerText(props, event.target.value)}
      style={{
        height: 44,
        padding: "0 12px",
        border: `1px solid ${colors.border}`,
        borderRadius: 22,
        background: colors.surface,
        color: colors.text,
        colorScheme: useSystemPalette(),
        font: `15px ${FONTS.strong}`,
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePickerService = { DateTimePicker };
