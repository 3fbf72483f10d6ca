import type { ReactElement } from "react";

import { useAccount } from "../../account/AccountContext";
import type { RootScreenProps } from "../../navigation/params";
import { OtherProfile } from "./OtherProfile";
import { OwnProfile } from "./OwnProfile";

export function ProfileScreen({ route }: RootScreenProps<"Profile">): ReactElement {
  const ownId = useAccount().userId;
  const userId = route.params?.userId ?? ownId;
  return userId === ownId ? <OwnProfile /> : <OtherProfile key={userId} userId={userId} />;
}
