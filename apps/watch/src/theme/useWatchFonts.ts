import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { BarlowCondensed_800ExtraBold_Italic } from "@expo-google-fonts/barlow-condensed/800ExtraBold_Italic";
import { useFonts } from "expo-font";

/** Returns true once text can render: in the bundled fonts, or in the system font after an error. */
export function useWatchFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Barlow_500Medium,
    Barlow_700Bold,
    BarlowCondensed_700Bold,
    BarlowCondensed_800ExtraBold_Italic,
  });
  return isLoaded || error !== null;
}
