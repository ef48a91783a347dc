import { Platform, TurboModuleRegistry } from "react-native";

// The package throws on import where its native half is missing, as in Expo Go on iOS.
const isAvailable = Platform.OS === "android" || Boolean(TurboModuleRegistry.get("RNSimpleToast"));

export const nativeToast = isAvailable ? require("react-native-simple-toast").default : undefined;
