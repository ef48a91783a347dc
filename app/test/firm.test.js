import "./phoneFormData";
import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { choose, emptyFirm, openApp, press } from "./phone";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function openSettingWithFile(title, name, text) {
  const { api, admin } = await emptyFirm();
  api.bytesOfPart = ({ uri }) => new File(uri).bytes();
  const picked = new File(Paths.cache, name);
  picked.create();
  picked.write(new TextEncoder().encode(text));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: picked.uri, name }] });
  await openApp(admin);
  await press("Account", "tab");
  await press(/Firm settings/);
  await press(title);
  return admin;
}

test("an uploaded process, made the default, is in the next case", async () => {
  const admin = await openSettingWithFile(/Processes/, "ours.csv", "Task;Document\nCall Renée;Intake sheet");
  await press("Upload CSV");
  await press("Add to every new case", "checkbox");
  await press("Save process");
  await screen.findByText("Default");
  const { id } = await admin.post("/cases", { chapter: 7, debtorName: "Ann Lee", district: "ilnb" });
  const { tasks, documents } = await admin.get(`/cases/${id}/dashboard`);
  expect(tasks).toMatchObject([{ title: "Call Renée" }]);
  expect(documents.at(-1)).toMatchObject({ name: "Intake sheet", required: true });
});

test("a picked file is previewed and imported, and the export goes to the share sheet", async () => {
  await openSettingWithFile(
    /Import and export/,
    "old.csv",
    "Client,Court,Phone\nJosé Muñoz,N.D. Ill.,312-555-0142",
  );
  await press("Choose CSV file");
  await choose("Default chapter", "Chapter 13");
  await press("Import 1 case");
  await press("Import more");
  await press("Export case list");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe("text/csv");
  expect(new TextDecoder().decode(await new File(uri).bytes())).toMatch(/"José Muñoz".*"13".*"312-555-0142"/);
});
