import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type LayoutProps = { gap?: number; children: ReactNode };

/** Centres its children on the face, clear of the rim. */
export function Column({ gap = 4, children }: LayoutProps): ReactElement {
  return <View style={[styles.column, { gap }]}>{children}</View>;
}

export function Row({ gap = 4, children }: LayoutProps): ReactElement {
  return <View style={[styles.row, { gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 20 },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
});
