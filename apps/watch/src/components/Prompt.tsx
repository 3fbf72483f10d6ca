import type Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";

import { translate } from "../i18n/i18n";
import { COLORS } from "../theme/theme";
import { useSelection } from "../WatchContext";
import { Column } from "./Layout";
import { Pill } from "./Pill";
import { CursorDots } from "./Rim";
import { Text, Title } from "./Text";

/** The current option as a button, with a hint when there are more. */
export function Choice(): ReactElement | null {
  const { options, cursor, inputMode } = useSelection();
  const option = options[cursor];
  if (!option) return null;
  return (
    <>
      <Pill label={option.label} isDestructive={option.isDestructive} />
      {options.length > 1 && <Text variant="caption">{translate(`hint.${inputMode}.choose`)}</Text>}
    </>
  );
}

export function ChoiceDots(): ReactElement | null {
  const { options, cursor } = useSelection();
  return options.length > 1 ? <CursorDots count={options.length} cursor={cursor} /> : null;
}

type PromptProps = {
  /** Any lucide icon. */
  icon: typeof Check;
  color?: string;
  title: string;
  body: string;
  /** Replaces the screen's options. */
  footer?: ReactNode;
};

export function Prompt(props: PromptProps): ReactElement {
  const { icon: Icon, color = COLORS.accent, title, body, footer = <Choice /> } = props;
  return (
    <>
      <Column>
        <Icon size={24} color={color} />
        <Title text={title} maxSize={28} />
        <Text variant="body" lineCount={3}>
          {body}
        </Text>
        {footer}
      </Column>
      <ChoiceDots />
    </>
  );
}
