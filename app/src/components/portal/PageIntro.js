import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import Words from "../common/Words";

export default function PageIntro({ title, lead }) {
  return (
    <View style={styles.intro}>
      <Words role="heading" aria-level={1} weight="bold" style={styles.title}>
        {title}
      </Words>
      <Words color={colors.muted}>{lead}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6 },
  title: { fontSize: 22, lineHeight: 28 },
});
