import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { memo, startTransition, useCallback, useEffect, useState } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../constants/theme";
import ScreenFrame, { aroundFrames } from "./ScreenFrame";
import TabStrip from "./TabStrip";

const Tabs = createBottomTabNavigator();
// A tab that is shown first lies behind the current one, whose frame must not hide it.
const BARE = { headerShown: false, sceneStyle: { backgroundColor: colors.clear } };
const DRAWN = { lazy: false };
const [FIRST_PAUSE, LATER_PAUSE] = [200, 30];

/**
 * Counts up the tabs that are drawn though nobody has opened them yet, while nothing is more urgent. It stands apart
 * so that covering the tabs does not redraw them.
 */
function DrawingAhead({ count, onCount }) {
  const isShown = useIsFocused();
  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(
      () => startTransition(() => onCount(count + 1)),
      count ? LATER_PAUSE : FIRST_PAUSE,
    );
    return () => clearTimeout(timer);
  }, [isShown, count, onCount]);
  return null;
}

/** Bottom tabs from a table of `{ name, icon, component }`. `around` wraps each one's screen. */
export default memo(function TabSet({ tabs, around, showsStrip = true }) {
  const insets = useSafeAreaInsets();
  const [count, setCount] = useState(0);
  const wanted = tabs.filter(({ waitsToBeOpened }) => !waitsToBeOpened);
  const inItsFrame = useCallback(
    ({ route, children }) => (
      // The strip already keeps clear of the home bar.
      <SafeAreaInsetsContext value={showsStrip && insets.bottom ? { ...insets, bottom: 0 } : insets}>
        <ScreenFrame route={route}>{around?.(children) ?? children}</ScreenFrame>
      </SafeAreaInsetsContext>
    ),
    [around, showsStrip, insets],
  );
  return (
    <>
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={BARE}
        layout={aroundFrames}
        tabBar={(props) => showsStrip && <TabStrip tabs={tabs} {...props} />}
        screenLayout={inItsFrame}
      >
        {tabs.map((tab) => (
          <Tabs.Screen
            key={tab.name}
            name={tab.name}
            component={tab.component}
            options={wanted.slice(0, count).includes(tab) ? DRAWN : undefined}
          />
        ))}
      </Tabs.Navigator>
      {count < wanted.length && <DrawingAhead count={count} onCount={setCount} />}
    </>
  );
});
