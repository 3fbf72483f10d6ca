export { ExampleScreen } from "./example/ExampleScreen";
export { type ExampleRider, useExampleRider } from "./example/exampleRider";
export { describeSample, formatPercent, formatWindBin } from "./formatFigures";
export { InsightPanel, WithheldNote } from "./InsightPanel";
export { historyQuery } from "./queries";
