import "./phoneFormData";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { fileForm } from "../../dev/fileForm";
import { viewedFiles } from "../src/services/files/viewedFiles";
import { beginSession, sessionStore, signOut } from "../src/services/session";
import { emptyFirm, openApp, press, setReachable } from "./phone";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const bytesOf = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const jpeg = (text) => bytesOf(`\xFF\xD8\xFF${text}`);
const PDF = { name: "deed.pdf", bytes: bytesOf("%PDF-1.7 deed") };

let picks = 0;
function inCache(bytes) {
  const file = new File(Paths.cache, `pick-${++picks}`);
  file.create();
  file.write(bytes);
  return file;
}

const picking = (picker, ...pictures) =>
  picker.mockResolvedValueOnce({
    assets: pictures.map((bytes) => ({ uri: inCache(bytes).uri, fileName: "image.jpg" })),
  });

const pressInFirstRow = (name) =>
  act(async () => void fireEvent.press(screen.getAllByRole("button", { name })[0]));

const filesUnder = (folder) =>
  folder.list().flatMap((each) => (each instanceof Directory ? filesUnder(each) : each));
const empty = (folder) => folder.list().forEach((each) => each.delete());

async function openDocuments(prepare) {
  const { api, staff } = await emptyFirm();
  const parts = [];
  api.bytesOfPart = (part) => parts.push(part) && new File(part.uri).bytes();
  const { id } = await staff.post("/cases", { chapter: 7, debtorName: "Dana Whitfield", district: "ilnb" });
  const path = `/cases/${id}/documents`;
  await prepare?.(staff, path);
  await openApp(staff);
  await press(/Dana Whitfield/);
  await press("Documents", "tab");
  await screen.findByText("Required documents");
  const stored = async () => (await staff.get(path)).items.filter(({ fileName }) => fileName);
  const contents = async () =>
    Promise.all((await stored()).map((each) => staff.get(`${path}/${each.id}/file`)));
  const expectStored = (...files) =>
    waitFor(async () => expect(await contents()).toEqual(files.map((bytes) => [...bytes])));
  return { api, staff, parts, expectStored };
}

afterEach(() => [Paths.cache, Paths.document].forEach(empty));

test("U1: a photo taken offline outlasts a restart and an emptied cache folder", async () => {
  const { staff, expectStored } = await openDocuments();
  await setReachable(false);
  picking(launchCameraAsync, jpeg("license"));
  await pressInFirstRow("Take photo");
  await screen.findByText(/Waiting to upload/);
  expect(screen.getByText("0 of 7 received")).toBeTruthy();
  expect(JSON.stringify(sessionStore.get().workspace.outbox.entries())).not.toContain("file://");

  empty(Paths.cache);
  await act(() => beginSession(staff));
  await setReachable(true);
  await expectStored(jpeg("license"));
  await waitFor(() =>
    expect(filesUnder(Paths.document).map(({ uri }) => uri)).toEqual([expect.stringContaining("/viewed/")]),
  );
});

test("U1: when the file is really gone I am told, and the document stays missing", async () => {
  const { expectStored } = await openDocuments();
  await setReachable(false);
  picking(launchCameraAsync, jpeg("license"));
  await pressInFirstRow("Take photo");
  await screen.findByText(/Waiting to upload/);
  empty(Paths.document);
  await setReachable(true);
  await screen.findByText(/no longer on this device/);
  expect(screen.getAllByText("Missing")).toHaveLength(7);
  await expectStored();
});

test("U5: three photos with one name become three documents", async () => {
  const { expectStored } = await openDocuments();
  const photos = ["one", "two", "three"].map(jpeg);
  await setReachable(false);
  picking(launchImageLibraryAsync, ...photos);
  await pressInFirstRow("Photos");
  await waitFor(() => expect(screen.getAllByText(/Waiting to upload/)).toHaveLength(3));
  await setReachable(true);
  await expectStored(...photos);
  await screen.findByText("ID · 3 files · 1 KB");
});

test("U4, U6: an upload that fails alone shows Retry, and its part has a name and its bytes' type", async () => {
  const { api, parts, expectStored } = await openDocuments();
  const { bytesOfPart } = api;
  api.bytesOfPart = () => Promise.reject(new Error("Network Error"));
  const heic = bytesOf("\0\0\0\x18ftypheic");
  picking(getDocumentAsync, heic);
  await pressInFirstRow("Choose file");
  await screen.findByText("Upload failed");
  expect(screen.queryByText(/Offline/)).toBeNull();

  api.bytesOfPart = bytesOfPart;
  await press("Retry");
  await expectStored(heic);
  expect(parts).toMatchObject([{ name: "image.jpg", type: "image/heic" }]);
});

test("a large photo is compressed before it is queued", async () => {
  const { expectStored } = await openDocuments();
  const saveAsync = async () => ({ uri: inCache(jpeg("small")).uri });
  const image = { width: 6000, height: 4000, saveAsync, release() {} };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release() {} };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  picking(launchCameraAsync, jpeg("x".repeat(500_000)));
  await pressInFirstRow("Take photo");
  await expectStored(jpeg("small"));
  expect(context.resize).toHaveBeenCalledWith({ width: 3000, height: 2000 });
});

test("a denied camera or photo permission is explained, with the way to Settings", async () => {
  await openDocuments();
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await pressInFirstRow("Take photo");
  await screen.findByText(/needs the camera to photograph/);
  await press("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);

  launchImageLibraryAsync.mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  await pressInFirstRow("Photos");
  await screen.findByText("Allow access to your photos");
});

test("a viewed document opens and is shared offline, and sign-out wipes it", async () => {
  await openDocuments((staff, path) => staff.post(path, fileForm(staff, PDF, { name: "Deed" })));
  await press("Deed");
  await screen.findByLabelText("Deed.pdf");
  await press("Back");

  await setReachable(false);
  await press("Deed");
  const { source } = (await screen.findByLabelText("Deed.pdf")).props;
  expect(await new File(source.uri).bytes()).toEqual(PDF.bytes);
  await press("Share");
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Deed\.pdf$/), expect.anything()),
  );

  await act(() => signOut());
  expect([Paths.document, Paths.cache].flatMap(filesUnder)).toEqual([]);
});

test("Android hands a PDF to the device's reader", async () => {
  const system = jest.replaceProperty(Platform, "OS", "android");
  await openDocuments((staff, path) => staff.post(path, fileForm(staff, PDF, { name: "Deed" })));
  await press("Deed");
  await press("Open PDF");
  system.restore();
  expect(startActivityAsync).toHaveBeenCalledWith(
    "android.intent.action.VIEW",
    expect.objectContaining({ type: "application/pdf", flags: 1 }),
  );
});

test("past their budget, the least recently viewed files go", async () => {
  const viewed = viewedFiles("someone/", 25);
  for (const name of ["first", "second"]) await viewed.put(name, inCache(new Uint8Array(10)));
  await viewed.get("first");
  await viewed.put("third", inCache(new Uint8Array(10)));
  expect(filesUnder(Paths.document).map(({ name }) => name)).toEqual(["first", "third"]);
});
