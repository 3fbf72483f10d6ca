import ChartLine from "lucide-react-native/icons/chart-line";
import ListChecks from "lucide-react-native/icons/list-checks";
import Sparkles from "lucide-react-native/icons/sparkles";
import Video from "lucide-react-native/icons/video";
import Watch from "lucide-react-native/icons/watch";
import Zap from "lucide-react-native/icons/zap";

import type { IconComponent } from "../../components";

export const PAID_FEATURES = [
  "watch",
  "briefing",
  "analytics",
  "plans",
  "clips",
  "earlyAccess",
] as const;

export type PaidFeature = (typeof PAID_FEATURES)[number];

export const FEATURE_ICONS: Record<PaidFeature, IconComponent> = {
  watch: Watch,
  briefing: Sparkles,
  analytics: ChartLine,
  plans: ListChecks,
  clips: Video,
  earlyAccess: Zap,
};
