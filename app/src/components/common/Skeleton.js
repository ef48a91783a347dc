import { StyleSheet } from "react-native";
import { sizes, tones } from "../../constants/theme";
import Panel from "./Panel";
import { Box } from "./primitives";

export default function Skeleton({ cards = 3 }) {
  return (
    <Box role="progressbar" aria-label="Loading" style={styles.cards}>
      {Array.from({ length: cards }, (_, place) => (
        <Panel key={place}>
          {["55%", "80%", "40%"].map((width) => (
            <Box key={width} style={[styles.bar, { width }]} />
          ))}
        </Panel>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  cards: { gap: sizes.gap },
  bar: { height: 16, marginVertical: 3, borderRadius: 8, backgroundColor: tones.grey.ground },
});
