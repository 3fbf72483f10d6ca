import { useNavigation } from "@react-navigation/native";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../account/AccountContext";
import { Avatar, Badge, IconButton, ListRow, Panel } from "../../../components";
import type { Member } from "./useMemberActions";

type MemberRowProps = { member: Member; ownerId: string; onRemove: (member: Member) => void };

export function MemberRow({ member, ownerId, onRemove }: MemberRowProps): ReactElement {
  const { t } = useTranslation("crews");
  const navigation = useNavigation();
  const { userId } = useAccount();
  const isOwn = member.userId === userId;
  const level = t("level", { level: member.level });
  return (
    <Panel padding="rows" className="mb-2">
      <ListRow
        title={member.displayName}
        subtitle={isOwn ? `${t("you")} · ${level}` : level}
        leading={<Avatar name={member.displayName} url={member.avatarUrl} />}
        trailing={member.userId === ownerId && <Badge kind="neutral" label={t("members.owner")} />}
        onPress={() => navigation.navigate("Profile", { userId: member.userId })}
        actions={
          ownerId === userId &&
          !isOwn && (
            <IconButton
              icon={UserMinus}
              variant="plain"
              label={t("members.removeLabel", { name: member.displayName })}
              onPress={() => onRemove(member)}
            />
          )
        }
      />
    </Panel>
  );
}
