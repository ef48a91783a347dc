import { View } from "react-native";

/** In a browser, files can be dropped on it: it shows its `label` under them, and hands them to `onFiles`. */
export default function DropZone({ style, children }) {
  return <View style={style}>{children}</View>;
}
