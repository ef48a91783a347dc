import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { memo, startTransition, useCallback, useEffect, useState } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import ScreenFrame from "./ScreenFrame";
import TabStrip from "./TabStrip";

const Tabs = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };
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

/** Bottom tabs from a table of `{ name, icon, component }`. */
export default memo(function TabSet({ tabs, showsStrip = true }) {
  const insets = useSafeAreaInsets();
  const [count, setCount] = useState(0);
  const wanted = tabs.filter(({ waitsToBeOpened }) => !waitsToBeOpened);
  const inItsFrame = useCallback(
    ({ children }) => (
      // The strip already keeps clear of the home bar.
      <SafeAreaInsetsContext value={showsStrip && insets.bottom ? { ...insets, bottom: 0 } : insets}>
        <ScreenFrame>{children}</ScreenFrame>
      </SafeAreaInsetsContext>
    ),
    [showsStrip, insets],
  );
  return (
    <>
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={NO_HEADER}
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
