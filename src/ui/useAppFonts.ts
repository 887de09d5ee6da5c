import { GolosText_400Regular } from "@expo-google-fonts/golos-text/400Regular";
import { GolosText_500Medium } from "@expo-google-fonts/golos-text/500Medium";
import { GolosText_600SemiBold } from "@expo-google-fonts/golos-text/600SemiBold";
import { GolosText_700Bold } from "@expo-google-fonts/golos-text/700Bold";
import { useFonts } from "expo-font";
import { fonts } from "@/theme/tokens";

/** True once the fonts have loaded, or have failed to: the app must open either way. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: GolosText_400Regular,
    [fonts.medium]: GolosText_500Medium,
    [fonts.semibold]: GolosText_600SemiBold,
    [fonts.bold]: GolosText_700Bold,
  });
  return loaded || error !== null;
}
