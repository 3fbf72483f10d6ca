import { SPORTS, type Sport } from "@spindrift/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { SportTile } from "./SportTile";

const SPORT_ROWS = [SPORTS.slice(0, 2), SPORTS.slice(2)];

type SportPickerProps = {
  /** The selected sports, in the order of selection. */
  sports: readonly Sport[];
  onChange: (sports: Sport[]) => void;
};

export function SportPicker({ sports, onChange }: SportPickerProps): ReactElement {
  function toggleSport(sport: Sport): void {
    onChange(
      sports.includes(sport) ? sports.filter((other) => other !== sport) : [...sports, sport],
    );
  }

  return (
    <View className="-mx-1 gap-0.5">
      {SPORT_ROWS.map((row) => (
        <View key={row.join()} className="flex-row gap-0.5">
          {row.map((sport) => (
            <SportTile
              key={sport}
              sport={sport}
              isSelected={sports.includes(sport)}
              onPress={() => toggleSport(sport)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
