import { useIsWide } from "../hooks/useLayout";
import { mainTabs } from "./mainTabs";
import TabSet from "./TabSet";

export default function MainNavigator() {
  return <TabSet tabs={mainTabs} showsStrip={!useIsWide()} />;
}
