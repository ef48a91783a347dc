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

const tabOfScreen = new Map(
  [...mainTabs, ...stackScreens].map(({ name, path }) => [
    name,
    mainTabs.find((tab) => tab.path === path.split("/")[0]).name,
  ]),
);

/** Where a route leads: the main `tab` that its screen belongs to, and the case and record that it is about. */
export function placeOf({ name, params, state }) {
  const screen = name === "Main" ? (state?.routes[state.index ?? 0].name ?? params?.screen ?? "Home") : name;
  return { tab: tabOfScreen.get(screen), caseId: params?.caseId, recordId: params?.recordId };
}
