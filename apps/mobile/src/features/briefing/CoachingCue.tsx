import type { Trick } from "@spindrift/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../components";

export function CoachingCue({ trick }: { trick: Trick }): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <View className="w-[3px] rounded-full bg-progress" />
      <Text variant="label" className="flex-1">
        {trick.coachingCue}
      </Text>
    </View>
  );
}
