import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import { useIsWide } from "../../hooks/useLayout";
import Courthouse from "../common/Courthouse";
import Mark from "../common/Mark";
import Words from "../common/Words";

/** The frame of the screens before Home: the name on deep blue, and a form on white beside or below it. */
export default function WelcomePage({ title, intro, children }) {
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.halves, isWide && styles.sideBySide]}
      >
        <View style={[styles.brand, isWide && styles.half, { paddingTop: top + 28 }]}>
          <Courthouse width={isWide ? 320 : 130} />
          <Mark size={title && !isWide ? 56 : 84} />
          <Words
            role="heading"
            aria-level={1}
            size="display"
            weight="bold"
            color={colors.surface}
            style={styles.name}
          >
            Quittance
          </Words>
          <Words color={colors.onDeep}>Every case, wherever you are.</Words>
        </View>
        <View style={[styles.formSide, isWide && styles.half, { paddingBottom: bottom + 24 }]}>
          <View style={styles.form}>
            {title && (
              <Words role="heading" aria-level={2} size="title" weight="bold">
                {title}
              </Words>
            )}
            {intro && <Words color={colors.muted}>{intro}</Words>}
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  halves: { flexGrow: 1 },
  sideBySide: { flexDirection: "row" },
  brand: {
    flexGrow: 2,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 28,
    overflow: "hidden",
    backgroundColor: colors.deep,
  },
  half: { flexGrow: 1, flexBasis: 0 },
  name: { marginTop: 10 },
  formSide: { flexGrow: 1, padding: 24, alignItems: "center", justifyContent: "center" },
  form: { width: "100%", maxWidth: 400, gap: sizes.gap },
});
