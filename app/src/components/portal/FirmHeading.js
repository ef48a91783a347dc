import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import IconLine from "../common/IconLine";
import Words from "../common/Words";

export default function FirmHeading({
  firmName = "Your law firm",
  icon = "lock-closed-outline",
  text = "Private questionnaire",
}) {
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.content}>
        <Words size="heading" weight="bold" color={colors.surface} lines={1}>
          {firmName}
        </Words>
        <IconLine icon={icon} text={text} color={colors.onDeep} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.deep },
  content: {
    width: "100%",
    maxWidth: sizes.form,
    alignSelf: "center",
    paddingHorizontal: sizes.page,
    paddingVertical: sizes.gap,
  },
});
