import { View } from "react-native";
import { tones } from "../../constants/theme";
import { useWaiting } from "../../hooks/useWaiting";
import Icon from "../common/Icon";

/** The Waiting pill's clock alone, for a field too narrow for the word. */
export default function WaitingMark({ kind, id, path }) {
  return (
    useWaiting(kind, id, path) && (
      <View accessible role="img" aria-label="Waiting">
        <Icon name="time-outline" size={16} color={tones.amber.text} />
      </View>
    )
  );
}
