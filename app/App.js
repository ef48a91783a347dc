import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashGuard from "./src/components/common/CrashGuard";
import QuestionHost from "./src/components/common/QuestionHost";
import ToastHost from "./src/components/common/ToastHost";
import { fontAssets } from "./src/constants/fonts";
import RootNavigator from "./src/navigation/RootNavigator";
import NeedsHttpsScreen from "./src/screens/auth/NeedsHttpsScreen";
import { needsHttps } from "./src/services/host";
import { ClientPortal, isPortalPage } from "./src/services/portal/portalPage";

SplashScreen.preventAutoHideAsync();

const Screens = isPortalPage ? ClientPortal : RootNavigator;

export default function Quittance() {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = fontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <CrashGuard>{needsHttps ? <NeedsHttpsScreen /> : <Screens />}</CrashGuard>
      <QuestionHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}
