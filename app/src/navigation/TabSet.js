import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { startTransition, useCallback, useEffect, useState } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import ScreenFrame from "./ScreenFrame";
import TabStrip from "./TabStrip";

const Tabs = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };
const DRAWN = { lazy: false };
const [FIRST_PAUSE, LATER_PAUSE] = [200, 30];

/** The tabs that are drawn though nobody has opened them yet. They join one by one, while nothing is more urgent. */
function useTabsDrawnAhead(tabs) {
  const wanted = tabs.filter(({ waitsToBeOpened }) => !waitsToBeOpened);
  const [count, setCount] = useState(0);
  const hasMore = useIsFocused() && count < wanted.length;
  useEffect(() => {
    if (!hasMore) return undefined;
    const timer = setTimeout(
      () => startTransition(() => setCount(count + 1)),
      count ? LATER_PAUSE : FIRST_PAUSE,
    );
    return () => clearTimeout(timer);
  }, [hasMore, count]);
  return wanted.slice(0, count);
}

/** Bottom tabs from a table of `{ name, icon, component }`. */
export default function TabSet({ tabs, showsStrip = true }) {
  const insets = useSafeAreaInsets();
  const drawnAhead = useTabsDrawnAhead(tabs);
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
          options={drawnAhead.includes(tab) ? DRAWN : undefined}
        />
      ))}
    </Tabs.Navigator>
  );
}
