import "@spindrift/mobile/global.css";
import "@spindrift/mobile/src/i18n/i18n";

import { getDecks, listDeckTricks } from "@spindrift/catalog";
import { SPORTS, type Sport } from "@spindrift/domain";
import { SectionHeader, SportTabs, TrickCard } from "@spindrift/mobile/src/components";
import { ThemeProvider } from "@spindrift/mobile/src/theme/ThemeProvider";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";

import { SimulatedDevice } from "../phone/SimulatedDevice";

const CARD_WIDTH = 112;

/** Every card of one sport, for reviewing the artwork: `/?view=cards`. */
export function ContactSheet(): ReactElement {
  const [sport, setSport] = useState<Sport>("kite");
  return (
    <SimulatedDevice>
      <ThemeProvider>
        <ScrollView>
          <View testID="contact-sheet" className="gap-3 bg-background p-4">
            <SportTabs sports={SPORTS} value={sport} onChange={setSport} />
            {getDecks(sport).map((deck) => (
              <View key={deck.id} className="gap-2">
                <SectionHeader title={deck.name} />
                <View className="flex-row flex-wrap gap-2">
                  {listDeckTricks(deck).map((trick) => (
                    <TrickCard key={trick.id} trick={trick} state="landed" width={CARD_WIDTH} />
                  ))}
                </View>
              </View>
            ))}
          </View>
        </ScrollView>
      </ThemeProvider>
    </SimulatedDevice>
  );
}
