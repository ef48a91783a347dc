import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Suspense } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import Page from "../components/common/Page";
import Skeleton from "../components/common/Skeleton";
import ScreenFrame from "./ScreenFrame";
import TabStrip from "./TabStrip";

const Tabs = createBottomTabNavigator();

export const whileScreenLoads = (
  <Page>
    <Skeleton />
  </Page>
);

/** Bottom tabs from a table of `{ name, icon, component }`. A component may be lazy. */
export default function TabSet({ tabs, showsStrip = true }) {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => showsStrip && <TabStrip tabs={tabs} {...props} />}
      screenLayout={({ children }) => (
        // The strip already keeps clear of the home bar.
        <SafeAreaInsetsContext value={showsStrip && insets.bottom ? { ...insets, bottom: 0 } : insets}>
          <ScreenFrame>
            <Suspense fallback={whileScreenLoads}>{children}</Suspense>
          </ScreenFrame>
        </SafeAreaInsetsContext>
      )}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
