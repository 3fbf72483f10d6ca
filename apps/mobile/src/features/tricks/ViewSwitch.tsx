import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Chip, SegmentedControl } from "../../components";

const VIEWS = ["path", "decks"] as const;
type TricksView = (typeof VIEWS)[number];

/** Below this window width, in units of unscaled text, two tabs do not fit beside the title. */
const MIN_TABS_WIDTH = 340;

type ViewSwitchProps = { view: TricksView; onChange: (view: TricksView) => void };

export function ViewSwitch({ view, onChange }: ViewSwitchProps): ReactElement {
  const { t } = useTranslation("tricks");
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_TABS_WIDTH) {
    const otherView = view === "path" ? "decks" : "path";
    return <Chip label={t(`view.${otherView}`)} onPress={() => onChange(otherView)} />;
  }
  const options = VIEWS.map((value) => ({ value, label: t(`view.${value}`) }));
  return (
    <SegmentedControl
      options={options}
      value={view}
      onChange={onChange}
      className="min-w-[140px]"
    />
  );
}
