import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, SegmentedControl, useIsNarrowScreen } from "../../components";

const VIEWS = ["path", "decks"] as const;
type TricksView = (typeof VIEWS)[number];

type ViewSwitchProps = { view: TricksView; onChange: (view: TricksView) => void };

export function ViewSwitch({ view, onChange }: ViewSwitchProps): ReactElement {
  const { t } = useTranslation("tricks");
  const isNarrow = useIsNarrowScreen();
  // Two tabs would not fit beside the title.
  if (isNarrow) {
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
