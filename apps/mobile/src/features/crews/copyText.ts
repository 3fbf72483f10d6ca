import * as Clipboard from "expo-clipboard";

import { showToast } from "../../components";
import { i18n } from "../../i18n/i18n";

export async function copyText(text: string): Promise<void> {
  if (await Clipboard.setStringAsync(text)) showToast(i18n.t("crews:copied"));
}
