import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Divider, Panel, Text } from "../../components";

type SettingsGroupProps = { title?: string; children: ReactNode };

/** A panel of rows with a divider between them. */
export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={`gap-1.5 ${title ? "pt-1.5" : ""}`}>
      {!!title && (
        <Text variant="overline" tone="muted" role="heading" className="px-4">
          {title}
        </Text>
      )}
      <Panel padding="rows">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}
