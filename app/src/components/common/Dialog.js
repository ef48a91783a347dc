import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, corners, shadows, sizes } from "../../constants/theme";
import IconTile from "./IconTile";
import { layout } from "./layout";
import Row from "./Row";
import Words from "./Words";

/** Centred over everything, holding the focus, for as long as it is rendered. */
export default function Dialog({ title, subtitle, icon, tone, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
      supportedOrientations={["portrait", "landscape"]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[
            styles.dialog,
            { marginTop: insets.top + sizes.page, marginBottom: insets.bottom + sizes.page },
          ]}
          contentContainerStyle={styles.content}
        >
          <Row>
            {icon && <IconTile icon={icon} tone={tone} size={46} round />}
            <View style={layout.fill}>
              <Words role="heading" aria-level={2} size="heading" weight="bold">
                {title}
              </Words>
              {subtitle && (
                <Words size="small" color={colors.muted}>
                  {subtitle}
                </Words>
              )}
            </View>
          </Row>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: sizes.page,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 460,
    borderRadius: corners.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { padding: 20, gap: sizes.gap },
});
