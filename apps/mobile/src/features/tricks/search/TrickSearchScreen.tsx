import { getSportTricks } from "@spindrift/catalog";
import { getTrickState, type Sport } from "@spindrift/domain";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow, Screen, SearchField } from "../../../components";
import { useBag, useProfile } from "../../../hooks/riderData";
import type { RootScreenProps } from "../../../navigation/params";
import { SearchResults } from "./SearchResults";

export function TrickSearchScreen({
  navigation,
  route,
}: RootScreenProps<"TrickSearch">): ReactElement {
  const { t } = useTranslation(["tricks", "shared"]);
  const { sports } = useProfile();
  const [scope, setScope] = useState<Sport | "all">(route.params?.sport ?? "all");
  const [query, setQuery] = useState("");
  const bag = useBag();
  const tricks = useMemo(() => {
    const scopeTricks = (scope === "all" ? sports : [scope]).flatMap(getSportTricks);
    const upNext = scopeTricks.filter(
      (trick) => !trick.earlyAccess && getTrickState(trick, bag) === "available",
    );
    return [...new Set([...upNext, ...scopeTricks])];
  }, [scope, sports, bag]);
  const hasSeveralSports = sports.length > 1;
  const scopeOptions = [
    { value: "all" as const, label: t("search.allSports") },
    ...sports.map((sport) => ({ value: sport, label: t(`shared:sport.${sport}`) })),
  ];

  return (
    <Screen title={t("search.title")} onBack={navigation.goBack} layout="fixed">
      <SearchField label={t("search.label")} value={query} onChangeText={setQuery} autoFocus />
      {hasSeveralSports && (
        <ChipRow>
          {scopeOptions.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === scope}
              onPress={() => setScope(value)}
            />
          ))}
        </ChipRow>
      )}
      <SearchResults
        key={scope}
        query={query}
        tricks={tricks}
        showsSport={hasSeveralSports && scope === "all"}
        onPick={(trick) => navigation.navigate("TrickDetail", { trickId: trick.id })}
        noMatchAction={
          hasSeveralSports && scope !== "all"
            ? { label: t("search.searchAllSports"), onPress: () => setScope("all") }
            : undefined
        }
      />
    </Screen>
  );
}
