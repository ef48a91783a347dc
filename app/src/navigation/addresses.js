import { getStateFromPath } from "@react-navigation/native";
import { mainTabs } from "./mainTabs";
import { stackScreens } from "./stackScreens";
import { welcomeScreens } from "./welcomeScreens";

const prefixes = ["quittance://"];

const pathsOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path, tabs }) => [name, { path, screens: tabs && pathsOf(tabs) }]));

let wantedPath = "/";

/** Someone who follows a link while signed out signs in first, and then arrives there. */
export const welcomeLinking = {
  prefixes,
  config: { initialRouteName: "SignIn", screens: pathsOf(welcomeScreens) },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    // Account is where the last person signed out, not where the next one is going.
    if (!state) wantedPath = path.startsWith("/account") ? "/" : path;
    return state;
  },
};

export const firmLinking = {
  prefixes,
  config: {
    initialRouteName: "Main",
    screens: { Main: { screens: pathsOf(mainTabs) }, ...pathsOf(stackScreens) },
  },
  getStateFromPath: (path, config) => getStateFromPath(path, config) ?? getStateFromPath(wantedPath, config),
};

/** Where the person is: the main `tab` that the top screen belongs to, and that screen's parameters. */
export function placeIn({ routes, index = routes.length - 1 }) {
  const { name, params, state } = routes[index];
  const firstPart = stackScreens.find((screen) => screen.name === name)?.path.split("/")[0];
  const tab = firstPart
    ? mainTabs.find(({ path }) => path === firstPart)?.name
    : state?.routes[state.index ?? 0].name;
  return { tab: tab ?? params?.screen ?? "Home", caseId: params?.caseId, recordId: params?.recordId };
}
