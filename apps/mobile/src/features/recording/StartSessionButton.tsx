import { useNavigation } from "@react-navigation/native";
import { formatDuration } from "@spindrift/domain";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components";
import type { ButtonProps } from "../../components/Button";
import { useNow } from "../../hooks/useNow";
import type { RootStackParams } from "../../navigation/params";
import { useRecorderState } from "./useRecorder";

type StyleProps = Pick<ButtonProps, "variant" | "size" | "className">;

type StartSessionButtonProps = StyleProps & { params?: RootStackParams["StartSession"] };

/** Opens Start session, or returns to the session that is running. */
export function StartSessionButton({
  params,
  ...styleProps
}: StartSessionButtonProps): ReactElement {
  const { t } = useTranslation("recording");
  const navigation = useNavigation();
  const { recording } = useRecorderState();
  if (recording) return <ReturnButton {...styleProps} startedAt={recording.session.startedAt} />;
  return (
    <Button
      {...styleProps}
      icon={Play}
      label={t("start.title")}
      onPress={() => navigation.navigate("StartSession", params)}
    />
  );
}

function ReturnButton({
  startedAt,
  ...styleProps
}: StyleProps & { startedAt: number }): ReactElement {
  const { t } = useTranslation("recording");
  const navigation = useNavigation();
  const duration = formatDuration(useNow(1000) - startedAt);
  return (
    <Button
      {...styleProps}
      variant="accent"
      icon={CircleDot}
      label={`${t("returnToSession")} · ${duration}`}
      accessibilityLabel={t("returnToSession")}
      onPress={() => navigation.navigate("LiveSession")}
    />
  );
}
