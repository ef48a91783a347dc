import { Share } from "react-native";

export { openURL as openLink } from "expo-linking";

/** Opens the system's share sheet. Undefined where there is none. */
export const shareLink = (url) => Share.share({ message: url });
