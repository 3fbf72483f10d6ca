import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type ScrollView, View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import { Button, Screen, Seascape, Text, TextField } from "../../../components";
import type { RootScreenProps } from "../../../navigation/params";
import { listOutboxEntries } from "../../../sync/outbox";
import { FONTS } from "../../../theme";
import { CREW_LIST_KEY } from "../crewList";
import { describeCrewError } from "../crewText";
import { findLinkedCode, parseInviteCode } from "./inviteCode";

type JoinCrewScreenProps = RootScreenProps<"JoinCrew">;

/** Another invite link starts the form again. */
export function JoinCrewScreen(props: JoinCrewScreenProps): ReactElement {
  return <JoinCrewForm key={props.route.params?.code} {...props} />;
}

function JoinCrewForm({ navigation, route }: JoinCrewScreenProps): ReactElement {
  const { t } = useTranslation("crews");
  const { api, database, queryClient, sync } = useAccount();
  const linkedCode = route.params?.code;
  const [text, setText] = useState(linkedCode ?? "");
  const [error, setError] = useState<string | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const join = useMutation({
    mutationFn: async (code: string) => {
      // Straight after onboarding the rider's name is still in the outbox, and the crew must see it.
      const entries = await listOutboxEntries(database);
      if (entries.some(({ operation }) => operation.type === "updateProfile")) await sync.syncNow();
      return callApi(api.POST("/crews/join", { body: { code } }));
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CREW_LIST_KEY }),
    onError: (cause) => setError(describeCrewError(cause)),
  });

  // On a small phone the keyboard would cover the field, which is below the panel.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function submitCode(): void {
    const code = parseInviteCode(text);
    setError(code ? null : t("join.invalidCode"));
    if (!code || join.isPending) return;
    join.mutate(code, { onSuccess: ({ crewId }) => navigation.replace("Crew", { crewId }) });
  }

  return (
    <Screen
      title={t("join.title")}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={<Button label={t("join.confirm")} onPress={submitCode} isBusy={join.isPending} />}
    >
      <Seascape seed="spot" riderCount={5} className="rounded-panel">
        <View className="gap-1 px-4 pb-4 pt-1">
          <Text variant="titleSmall">{t(linkedCode ? "join.invitedHeading" : "join.heading")}</Text>
          <Text variant="label" tone="muted">
            {t("join.intro")}
          </Text>
        </View>
      </Seascape>
      <TextField
        label={t("join.code")}
        hint={t("join.hint")}
        error={error}
        value={text}
        onChangeText={(typedText) => {
          setText(findLinkedCode(typedText) ?? typedText);
          setError(null);
        }}
        onSubmitEditing={submitCode}
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        style={{ fontFamily: FONTS.number, fontSize: 40, letterSpacing: 8, textAlign: "center" }}
      />
    </Screen>
  );
}
