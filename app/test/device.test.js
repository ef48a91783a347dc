import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { TEST_PASSWORD } from "../../dev/sampleFirm/seedMembers";
import Quittance from "../App";
import { deviceStorage } from "../src/services/deviceStorage";
import { restoreSession } from "../src/services/session";
import { serverOrigin } from "../src/utils/serverAddress";
import { changeTrusteeOffline } from "./offlineSteps";
import { emptyFirm, openApp, press, setReachable, type } from "./phone";

test("a new phone asks for the firm's server, checks it and signs in there", async () => {
  const { api, attorney } = await emptyFirm();
  const transport = jest.spyOn(api, "transport");
  render(<Quittance />);
  await act(restoreSession);

  await type("Server address", "our server");
  await press("Connect");
  await screen.findByText("Enter an address such as cases.yourfirm.com.");
  await setReachable(false);
  await type("Server address", " Cases.Example.com/cases ");
  await press("Connect");
  await screen.findByText("No Quittance server answers at that address.");
  await setReachable(true);
  await press("Connect");
  await screen.findByText("Server: https://cases.example.com");

  await type("E-mail", attorney.user.email);
  await type("Password", TEST_PASSWORD);
  await press("Sign in");
  await screen.findByText("No cases yet — create your first case.");
  expect(new Set(transport.mock.calls.map(([{ baseURL }]) => baseURL))).toEqual(
    new Set(["https://cases.example.com/api"]),
  );
});

test.each([
  ["cases.example.com", "https://cases.example.com"],
  ["HTTPS://cases.example.com/", "https://cases.example.com"],
  ["http://office.example:4100/cases?q=1", "http://office.example:4100"],
  ["ftp://cases.example.com", null],
  ["me@example.com", null],
])("the server address %s is read as %s", (typed, origin) => expect(serverOrigin(typed)).toBe(origin));

test("a phone stores no plain text, and keeps the token in the secure store only", async () => {
  const { attorney } = await emptyFirm();
  await attorney.post("/cases", { chapter: 7, debtorName: "Dana Whitfield", district: "ilnb" });
  await openApp(attorney);
  await changeTrusteeOffline(/Dana Whitfield/, "R. Castellano");

  const everWritten = JSON.stringify(AsyncStorage.setItem.mock.calls);
  for (const part of ["/cache/", "/drafts/", "/outbox/"]) expect(everWritten).toContain(part);
  for (const secret of ["Whitfield", "Castellano", attorney.user.email, attorney.token])
    expect(everWritten).not.toContain(secret);

  const decrypted = (await Promise.all((await AsyncStorage.getAllKeys()).map(deviceStorage.get))).join();
  expect(decrypted).toContain("R. Castellano");
  expect(decrypted).not.toContain(attorney.token);
  expect(await getItemAsync("quittance.token")).toContain(attorney.token);
});
