import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { Fragment } from "react";
import { Platform } from "react-native";
import CaseGate from "../components/cases/CaseGate";
import BackgroundWork from "../components/sync/BackgroundWork";
import ConflictWatcher from "../components/sync/ConflictWatcher";
import { firmLinking, placeIn } from "./addresses";
import MainNavigator from "./MainNavigator";
import { navigationRef } from "./moves";
import { containerLook, stackLook } from "./navigationLook";
import ScreenFrame from "./ScreenFrame";
import { stackScreens } from "./stackScreens";
import WideFrame from "./WideFrame";

const Stack = createStackNavigator();
// Detaching in a browser would throw away a covered screen's layout, which Cover keeps.
const screenOptions = { ...stackLook, detachPreviousScreen: Platform.OS !== "web" };

function aroundStack({ state, children }) {
  const place = placeIn(state);
  return (
    <WideFrame place={place}>
      {children}
      <ConflictWatcher {...place} />
    </WideFrame>
  );
}

// A route is used again with other parameters, but a form must never pass from one record to another.
const afresh = ({ route: { name, params }, children }) => (
  <Fragment key={/^(New|Edit)/.test(name) && JSON.stringify(params)}>{children}</Fragment>
);

const onItsOwn = (screen) => <ScreenFrame>{afresh(screen)}</ScreenFrame>;

const inItsCase = (screen) => (
  <ScreenFrame>
    <CaseGate
      key={screen.route.params.caseId}
      caseId={screen.route.params.caseId}
      holdsForm={screen.route.name !== "Case"}
    >
      {afresh(screen)}
    </CaseGate>
  </ScreenFrame>
);

/** Everything that a member of a firm sees. */
export default function FirmNavigator() {
  return (
    <NavigationContainer ref={navigationRef} linking={firmLinking} {...containerLook}>
      <Stack.Navigator screenOptions={screenOptions} layout={aroundStack}>
        <Stack.Screen name="Main" component={MainNavigator} layout={onItsOwn} />
        {stackScreens.map(({ name, title, path, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title }}
            layout={path.startsWith("cases/:caseId") ? inItsCase : onItsOwn}
          />
        ))}
      </Stack.Navigator>
      <BackgroundWork />
    </NavigationContainer>
  );
}
