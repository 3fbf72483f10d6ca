import { formatLocalTime } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Panel, SectionHeader } from "../../../components";
import { AxisLabels, ChartFrame, LineSeries } from "../../../components/charts";
import { joinDetails } from "../../../i18n/details";

const CHART_HEIGHT = 88;
const LABEL_FRACTIONS = [0, 0.27, 0.54, 0.81];

type RideChartProps = {
  title: string;
  color: string;
  /** The value at the bottom of the chart. */
  min: number;
  times: readonly number[];
  values: readonly (number | null)[];
  timeZone: string;
  formatValue: (value: number) => string;
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
};

export function RideChart(props: RideChartProps): ReactElement {
  const { title, times, values, timeZone, selectedIndex } = props;
  const { t } = useTranslation("sessions");
  const formatTimeAt = (index: number): string => formatLocalTime(times[index] ?? 0, timeZone);

  const selectedValue = values[selectedIndex] ?? null;
  const reading = joinDetails([
    formatTimeAt(selectedIndex),
    selectedValue === null ? t("ride.noReading") : props.formatValue(selectedValue),
  ]);
  const labelIndexes = new Set(
    LABEL_FRACTIONS.map((fraction) => Math.floor(fraction * times.length)),
  );
  const max = Math.max(...values.map((value) => value ?? 0));

  return (
    <Panel className="gap-1">
      <SectionHeader title={title} detail={reading} />
      <ChartFrame
        label={title}
        height={CHART_HEIGHT}
        domain={{ pointCount: values.length, min: props.min, max }}
        scrubber={{ index: selectedIndex, onChange: props.onSelectIndex, valueText: reading }}
      >
        {(scale) => (
          <LineSeries
            scale={scale}
            values={values}
            color={props.color}
            markedIndex={selectedIndex}
            hasArea
          />
        )}
      </ChartFrame>
      <AxisLabels
        pointCount={times.length}
        labels={[...labelIndexes].map((index) => ({ index, text: formatTimeAt(index) }))}
      />
    </Panel>
  );
}
