import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import { FLOATING_CLEARANCE } from "./FloatingButton";
import { Box, ClearOfKeyboard, Scroller } from "./primitives";
import Row from "./Row";

/** The frame of every screen: a `bar` above a PageBody, clear of the keyboard. */
export default function Page({ bar, ...body }) {
  return (
    <ClearOfKeyboard style={styles.page}>
      {bar}
      <PageBody {...body} />
    </ClearOfKeyboard>
  );
}

/**
 * Scrolling content, a fixed `footer` of buttons and a `floating` one, all clear of the home bar. `narrow` keeps a
 * form to a readable width. A screen with a list of its own passes `scrolls={false}`.
 */
export function PageBody({ footer, floating, narrow = false, scrolls = true, scrollRef, children }) {
  const { bottom: homeBar } = useSafeAreaInsets();
  const width = [styles.centred, { maxWidth: narrow ? sizes.form : sizes.content }];
  const paddingBottom = (floating ? FLOATING_CLEARANCE : sizes.page) + (footer ? 0 : homeBar);

  return (
    <>
      <Box style={styles.body}>
        {scrolls ? (
          <Scroller ref={scrollRef} contentContainerStyle={[styles.content, width, { paddingBottom }]}>
            {children}
          </Scroller>
        ) : (
          children
        )}
        {floating}
      </Box>
      {footer && (
        <Box style={[styles.footer, { paddingBottom: homeBar }]}>
          <Row wrap style={[styles.buttons, width]}>
            {footer}
          </Row>
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1, position: "relative", zIndex: 0 },
  centred: { width: "100%", alignSelf: "center" },
  content: { flexGrow: 1, padding: sizes.page, gap: sizes.gap },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  buttons: { paddingHorizontal: sizes.page, paddingVertical: sizes.gap },
});
