import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useImperativeHandle } from "react";
import { Platform } from "react-native";
import BackgroundWork from "../components/sync/BackgroundWork";
import ConflictWatcher from "../components/sync/ConflictWatcher";
import { firmLinking, placeOf } from "./addresses";
import MainNavigator from "./MainNavigator";
import { containerLook, stackLook } from "./navigationLook";
import ScreenFrame, { aroundFrames } from "./ScreenFrame";
import { EMPTY_SCREEN, KeepingSpare } from "./spareFrame";
import { navigationRef, stackRef } from "./stack";
import StackScreen from "./StackScreen";
import { stackScreens } from "./stackScreens";
import WideFrame, { InItsPane } from "./WideFrame";

const Stack = createStackNavigator();
const isNative = Platform.OS !== "web";
// In a browser these would throw away a covered screen's layout, and take the focus from a form that is shown first.
const screenOptions = { ...stackLook, detachPreviousScreen: isNative, keyboardHandlingEnabled: isNative };

function AroundStack({ state, navigation, children }) {
  useImperativeHandle(stackRef, () => navigation, [navigation]);
  const route = state.routes[state.index];
  return (
    <WideFrame route={route}>
      {aroundFrames({ state, children })}
      <ConflictWatcher {...placeOf(route)} />
      <KeepingSpare state={state} />
    </WideFrame>
  );
}

const aroundStack = (stack) => <AroundStack {...stack} />;

const aroundMain = ({ route, children }) => (
  <ScreenFrame route={route}>
    <InItsPane route={route}>{children}</InItsPane>
  </ScreenFrame>
);

/** Everything that a member of a firm sees. */
export default function FirmNavigator() {
  return (
    <NavigationContainer ref={navigationRef} linking={firmLinking} {...containerLook}>
      <Stack.Navigator screenOptions={screenOptions} layout={aroundStack}>
        <Stack.Screen name="Main" component={MainNavigator} layout={aroundMain} />
        {stackScreens.map(({ name, title }) => (
          <Stack.Screen key={name} name={name} component={StackScreen} options={{ title }} />
        ))}
        <Stack.Screen name={EMPTY_SCREEN} component={StackScreen} />
      </Stack.Navigator>
      <BackgroundWork />
    </NavigationContainer>
  );
}
