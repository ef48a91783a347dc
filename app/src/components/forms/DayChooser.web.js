import { useRef } from "react";
import { View } from "react-native";
import IconButton from "../common/IconButton";

const OUT_OF_SIGHT = { position: "absolute", right: 0, bottom: 0, width: 1, height: 1, visibility: "hidden" };

export default function DayChooser({ label, date, onChoose }) {
  const input = useRef();
  return (
    <View>
      <IconButton label={label} icon="calendar-outline" onPress={() => input.current.showPicker()} />
      <input
        ref={input}
        type="date"
        value={date ?? ""}
        onChange={({ target }) => target.value && onChoose(target.value)}
        style={OUT_OF_SIGHT}
      />
    </View>
  );
}
