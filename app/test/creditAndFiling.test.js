import "./phoneFormData";
import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { caseReadyToFile } from "../../dev/sampleFirm/caseReadyToFile";
import { emptyFirm, openApp, press, type } from "./phone";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const petition = { name: "petition.pdf", bytes: new TextEncoder().encode("%PDF-1.7") };

async function openReadyCase(role) {
  const firm = await emptyFirm();
  const { path } = await caseReadyToFile(firm[role], petition, { chapter: 11 });
  await openApp(firm[role]);
  await press(/Dana Whitfield/);
  return { ...firm, path };
}

test("check 10: a report is ordered only with consent and gives three debts; the next can be a file", async () => {
  const { staff, path } = await openReadyCase("attorney");
  await press("Credit", "tab");
  await press("Request report");
  await screen.findByText("A credit report needs this debtor's consent.");
  await press("Dana Whitfield has given consent", "checkbox");
  await press("Request report");
  await press("Import 3 creditors");
  await screen.findByText("Review in Debts");
  expect((await staff.get("/debts")).items.filter(({ source }) => source === "credit")).toHaveLength(3);

  const picked = new File(Paths.cache, "picked-report");
  picked.create();
  picked.write(petition.bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: picked.uri, name: "report.xml" }] });
  await press("New report");
  await press("Dana Whitfield has given consent", "checkbox");
  await press("Upload XML file");
  await screen.findByText(/^Uploaded by/);
  expect((await staff.get(`${path}/credit`)).source).toBe("upload");
});

test("check 8: staff see no File button", async () => {
  await openReadyCase("staff");
  await press(/^Packet/);
  await screen.findByText("Generate again");
  expect(screen.queryByText("File with the court")).toBeNull();
});

test("check 9: a rejection shows the message and leaves the case ready, and the package can be shared", async () => {
  const { api, staff, path } = await openReadyCase("attorney");
  api.state.courtRuling = "reject";
  await press(/^Packet/);
  await press("File with the court");
  await press(/complete and signed/, "checkbox");
  await press("File now");
  await screen.findByText(/signature is missing/);
  expect((await staff.get(path)).status).toBe("ready");

  await press(/^Get the upload package/);
  await type("Office code", "1");
  await type("County code", "17031");
  await press("Share package");
  await waitFor(() => expect(shareAsync.mock.lastCall?.[1].mimeType).toBe("application/zip"));
});
