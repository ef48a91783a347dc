import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import { FLOATING_CLEARANCE } from "./FloatingButton";
import { layout } from "./layout";
import Row from "./Row";

/**
 * The frame of every screen: a `bar` above, scrolling content, a fixed `footer` of buttons and a `floating` one,
 * all clear of the keyboard and the home bar. `narrow` keeps a form to a readable width. A screen with a list
 * of its own passes `scrolls={false}`.
 */
export default function Page({ bar, footer, floating, narrow = false, scrolls = true, scrollRef, children }) {
  const { bottom: homeBar } = useSafeAreaInsets();
  const width = [styles.centred, { maxWidth: narrow ? sizes.form : sizes.content }];
  const paddingBottom = (floating ? FLOATING_CLEARANCE : sizes.page) + (footer ? 0 : homeBar);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {bar}
      <View style={layout.fill}>
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, width, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {floating}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: homeBar }]}>
          <Row wrap style={[styles.buttons, width]}>
            {footer}
          </Row>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.canvas },
  centred: { width: "100%", alignSelf: "center" },
  content: { flexGrow: 1, padding: sizes.page, gap: sizes.gap },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  buttons: { paddingHorizontal: sizes.page, paddingVertical: sizes.gap },
});
