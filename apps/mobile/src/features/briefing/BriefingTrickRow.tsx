import { useNavigation } from "@react-navigation/native";
import { type Bag, getTrickState, type Trick } from "@spindrift/domain";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { TrickRow } from "../../components";

type BriefingTrickRowProps = {
  trick: Trick;
  bag: Bag;
  subtitle: string;
  trailing?: ReactNode;
  /** Below the row. */
  children?: ReactNode;
};

/** A press opens the trick. */
export function BriefingTrickRow({ bag, children, ...row }: BriefingTrickRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="-mt-2">
      <TrickRow
        {...row}
        state={getTrickState(row.trick, bag)}
        onPress={() => navigation.navigate("TrickDetail", { trickId: row.trick.id })}
      />
      {children}
    </View>
  );
}
