import { type UseMutationResult, useMutation } from "@tanstack/react-query";

import { useAccount } from "../../account/AccountContext";
import { callApi } from "../../api/client";
import { uploadFile } from "../../api/uploadFile";
import { useServices } from "../../services/ServicesContext";
import { invalidateClipLists } from "../clips";

const AVATAR_SIDE_PIXELS = 512;

/** Resolves with false when the rider cancels the picker. */
export function useAvatarChange(): UseMutationResult<boolean, Error, "choose" | "remove"> {
  const services = useServices();
  const { api, getToken, queryClient, sync } = useAccount();
  return useMutation({
    mutationFn: async (action) => {
      if (action === "remove") {
        await callApi(api.DELETE("/me/avatar"));
      } else {
        const uri = await services.media.pickAvatar(AVATAR_SIDE_PIXELS);
        if (!uri) return false;
        await uploadFile(services, {
          uri,
          path: "/me/avatar",
          contentType: "image/jpeg",
          token: getToken(),
          sessionType: "foreground",
        });
      }
      await Promise.all([sync.syncNow(), invalidateClipLists(queryClient)]);
      return true;
    },
  });
}
