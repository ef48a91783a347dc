import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { everyScreen, screensOf } from "../../e2e/support/everyScreen";
import { mainTabs } from "../src/navigation/mainTabs";
import { stackScreens } from "../src/navigation/stackScreens";
import { welcomeScreens } from "../src/navigation/welcomeScreens";
import { openApp, sampleFirm } from "./phone";

let screens;
beforeAll(async () => {
  screens = await screensOf({ sample: await sampleFirm(), newUser() {} });
});

test("the list that the tests and the benchmark walk has every screen", () => {
  const registered = [...welcomeScreens, ...mainTabs, ...stackScreens.flatMap((each) => each.tabs ?? each)];
  const listed = new Set(everyScreen.map(({ name }) => name));
  expect(registered.map(({ name }) => name).filter((name) => !listed.has(name))).toEqual([]);
});

/** A browser shows text that is outside a Text, and a phone refuses it. */
const looseTextIn = ({ type, children }) =>
  type === "Text" ? [] : (children ?? []).flatMap((child) => (child.type ? looseTextIn(child) : child));

const linked = everyScreen.filter(({ as, typing }) => as !== "newcomer" && !typing);

test.each(linked)("a link opens $title on a phone", async ({ title }) => {
  const { client, path, shows } = screens.find((each) => each.title === title);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`quittance:/${path}`);
  await openApp(client);
  expect(await screen.findAllByText(shows, { includeHiddenElements: true })).not.toHaveLength(0);
  expect([screen.toJSON()].flat().flatMap(looseTextIn)).toEqual([]);
});
