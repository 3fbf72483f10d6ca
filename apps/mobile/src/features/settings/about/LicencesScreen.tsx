import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Dialog,
  Divider,
  EmptyState,
  ListRow,
  Screen,
  SearchField,
  Text,
} from "../../../components";
import type { RootScreenProps } from "../../../navigation/params";
import licences from "./licences.gen.json";

type Library = (typeof licences.libraries)[number];

type LicenceDialogProps = { library: Library; onClose: () => void };

function LicenceDialog({ library, onClose }: LicenceDialogProps): ReactElement {
  const { t } = useTranslation("settings");
  const text = licences.texts[library.textIndex] || t("licences.noText", library);
  return (
    <Dialog isOpen title={library.name} onClose={onClose}>
      {!!library.copyright && <Text variant="label">{library.copyright}</Text>}
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </Dialog>
  );
}

export function LicencesScreen({ navigation }: RootScreenProps<"Licences">): ReactElement {
  const { t } = useTranslation("settings");
  const [searchText, setSearchText] = useState("");
  const [openLibrary, setOpenLibrary] = useState<Library | null>(null);
  const query = searchText.trim().toLowerCase().replace(/\s+/g, "-");

  return (
    <Screen title={t("licences.title")} onBack={navigation.goBack} layout="fixed">
      <Text tone="muted">{t("licences.intro")}</Text>
      <SearchField label={t("licences.search")} value={searchText} onChangeText={setSearchText} />
      <FlashList
        data={licences.libraries.filter(({ name }) => name.includes(query))}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t("licences.noMatchTitle")}
            message={t("licences.noMatch")}
          />
        }
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.licence} onPress={() => setOpenLibrary(item)} />
        )}
      />
      {openLibrary && <LicenceDialog library={openLibrary} onClose={() => setOpenLibrary(null)} />}
    </Screen>
  );
}
