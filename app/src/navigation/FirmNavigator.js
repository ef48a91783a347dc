import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { Fragment } from "react";
import { Platform } from "react-native";
import CaseGate from "../components/cases/CaseGate";
import BackgroundWork from "../components/sync/BackgroundWork";
import ConflictWatcher from "../components/sync/ConflictWatcher";
import { firmLinking, placeOf } from "./addresses";
import { SpareCase } from "./caseMoves";
import MainNavigator from "./MainNavigator";
import { navigationRef } from "./moves";
import { containerLook, stackLook } from "./navigationLook";
import ScreenFrame, { aroundFrames } from "./ScreenFrame";
import { stackScreens } from "./stackScreens";
import WideFrame, { InItsPane } from "./WideFrame";

const Stack = createStackNavigator();
// Detaching in a browser would throw away a covered screen's layout, which Cover keeps.
const screenOptions = { ...stackLook, detachPreviousScreen: Platform.OS !== "web" };

function aroundStack({ state, children }) {
  const route = state.routes[state.index];
  return (
    <WideFrame route={route}>
      {aroundFrames({ state, children })}
      <ConflictWatcher {...placeOf(route)} />
      <SpareCase state={state} />
    </WideFrame>
  );
}

// A route is used again with other parameters, but a form must never pass from one record to another.
const afresh = ({ route: { name, params }, children }) => (
  <Fragment key={/^(New|Edit)/.test(name) && JSON.stringify(params)}>{children}</Fragment>
);

const framed = ({ route }, content) => (
  <ScreenFrame route={route}>
    <InItsPane route={route}>{content}</InItsPane>
  </ScreenFrame>
);

const onItsOwn = (screen) => framed(screen, afresh(screen));

function inItsCase(screen) {
  const { caseId } = screen.route.params;
  return framed(
    screen,
    <CaseGate key={caseId} caseId={caseId} holdsForm>
      {afresh(screen)}
    </CaseGate>,
  );
}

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
            layout={path.startsWith("cases/:caseId/") ? inItsCase : onItsOwn}
          />
        ))}
      </Stack.Navigator>
      <BackgroundWork />
    </NavigationContainer>
  );
}
