import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_700Bold } from "@expo-google-fonts/ibm-plex-mono/700Bold";
import { VT323_400Regular } from "@expo-google-fonts/vt323/400Regular";
import { useFonts } from "expo-font";

import { FONT_FAMILIES } from "../theme";

/** Returns `true` once loading has ended. After a failure, text uses the system font. */
export const useAppFonts = (): boolean => {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.display]: VT323_400Regular,
    [FONT_FAMILIES.mono]: IBMPlexMono_400Regular,
    [FONT_FAMILIES["mono-bold"]]: IBMPlexMono_700Bold,
  });
  return isLoaded || error !== null;
};
