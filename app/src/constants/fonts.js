import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import { PublicSans_600SemiBold } from "@expo-google-fonts/public-sans/600SemiBold";
import { PublicSans_700Bold } from "@expo-google-fonts/public-sans/700Bold";
import Ionicons from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import { typefaces } from "./theme";

export const fontAssets = {
  [typefaces.regular]: PublicSans_400Regular,
  [typefaces.semibold]: PublicSans_600SemiBold,
  [typefaces.bold]: PublicSans_700Bold,
  Ionicons,
};
