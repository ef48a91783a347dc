import { NavigationRouteContext } from "@react-navigation/native";
import CaseGate from "../components/cases/CaseGate";
import ScreenFrame from "./ScreenFrame";
import { usePressedRoute } from "./spareFrame";
import { stackScreens } from "./stackScreens";
import { InItsPane } from "./WideFrame";

function drawScreen({ component: Screen, path }, route, navigation) {
  const { name, params } = route;
  // A route is used again with other parameters, but a form must never pass from one record to another.
  const screen = (
    <Screen key={/^(New|Edit)/.test(name) && JSON.stringify(params)} route={route} navigation={navigation} />
  );
  if (!path.startsWith("cases/:caseId/")) return screen;
  return (
    <CaseGate key={params.caseId} caseId={params.caseId} holdsForm>
      {screen}
    </CaseGate>
  );
}

/** Any one of stackScreens. They share a component so that a screen drawn in the spare frame stays on becoming a route. */
export default function StackScreen({ route: own, navigation }) {
  const pressed = usePressedRoute(own);
  const route = pressed ?? own;
  const screen = stackScreens.find(({ name }) => name === route.name);
  return (
    <ScreenFrame route={own} subject={pressed}>
      {screen && (
        // Tabs need nothing of the pressed route, and their navigator would be drawn again for it.
        <NavigationRouteContext key={route.name} value={screen.tabs ? own : route}>
          <InItsPane route={route}>{drawScreen(screen, route, navigation)}</InItsPane>
        </NavigationRouteContext>
      )}
    </ScreenFrame>
  );
}
