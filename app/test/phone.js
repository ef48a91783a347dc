import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, configure, fireEventAsync, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { createMemoryApi } from "../../dev/memoryApi/createMemoryApi";
import { seedMembers } from "../../dev/sampleFirm/seedMembers";
import Quittance from "../App";
import { questionStore } from "../src/services/questions";
import { beginSession, chooseServer, restoreSession, sessionStore } from "../src/services/session";

configure({ asyncUtilTimeout: 20_000 });

let api;
export const currentApi = () => api;

/** An in-memory api with an empty firm, and a client for each of its roles. */
export async function emptyFirm() {
  api = createMemoryApi();
  return { api, ...(await seedMembers(api)) };
}

export function sampleFirm() {
  api = createMemoryApi();
  return api.seedSampleFirm();
}

/** Draws the whole app as a phone would, signed in as a client if one is given. */
export async function openApp(client) {
  await chooseServer("https://cases.example.com");
  if (client) await beginSession(client);
  render(<Quittance />);
  await act(restoreSession);
}

export const press = async (name, role = "button") =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export async function choose(label, option) {
  // A dropdown opens once it has measured its button.
  View.prototype.measure.mockImplementation((report) => report(0, 0, 320, 48, 16, 120));
  await press(label, "combobox");
  await press(option);
}

export const setReachable = (isReachable) =>
  act(async () => {
    api.isReachable = isReachable;
    await sessionStore.get().workspace?.connection.check();
  });

afterEach(async () => {
  await sessionStore.get().workspace?.close();
  await AsyncStorage.clear();
  await act(async () => {
    questionStore.get()?.answer();
    await restoreSession();
  });
});
