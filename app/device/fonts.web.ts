import medium from "@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf";
import bold from "@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf";
import { useFonts } from "expo-font";
import type * as Native from "./fonts";

export const useAppFonts: typeof Native.useAppFonts = () => {
  const [loaded, error] = useFonts({ "Montserrat-Bold": bold, "Montserrat-Medium": medium });
  return loaded || error !== null;
};
