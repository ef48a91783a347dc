import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { tokenIn } from "../../rules/intake/intakeRequest";
import { createAnswerSaver } from "../src/services/portal/answerSaver";
import { emptyFirm, openApp, press, setReachable } from "./phone";

async function aNewCase() {
  const { api, staff } = await emptyFirm();
  const { id } = await staff.post("/cases", { chapter: 7, debtorName: "Nora Achebe", district: "ilcb" });
  return { api, staff, path: `/cases/${id}` };
}

test("check 11: a link is shared from the phone, and the import lists the phone that staff edited", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const { api, staff, path } = await aNewCase();
  await staff.put(`${path}/workflow/debtor`, { version: 0, payload: { phone: "217-555-0100" } });
  await openApp(staff);
  await press(/Nora Achebe/);
  await press("Intake");
  await press("Create link");
  await press("Share");

  await setReachable(false);
  await screen.findByText(/needs a connection/);
  expect(screen.getByRole("button", { name: "New link" })).toBeDisabled();
  const client = api.clientFor(tokenIn(share.mock.calls[0][0].message));
  await client.put("/portal/debtor", { payload: { phone: "217-555-0199", firstName: "Nora" } });
  await client.post("/portal/submit");
  await setReachable(true);

  await press("Import");
  await screen.findByText("217-555-0199");
  await press(/Keep ours/);
  await screen.findByText(/Nothing is left to settle/);
  expect((await staff.get(`${path}/workflow/debtor`)).payload).toEqual({
    firstName: "Nora",
    phone: "217-555-0100",
  });
});

async function aSaver() {
  const { api, staff, path } = await aNewCase();
  const client = api.clientFor(tokenIn((await staff.post(`${path}/intake`)).url));
  const network = { losesReplies: false };
  async function send({ path: address, body }) {
    await client.put(address, body);
    if (network.losesReplies) throw new Error("No reply");
  }
  const clock = { random: () => 0.5, setTimeout: jest.fn(), clearTimeout() {} };
  const saver = createAnswerSaver({ ...(await client.get("/portal")), send, clock, onChange() {} });
  function change(section, patch) {
    saver.change(section, patch);
    return saver.saveNow();
  }
  return { client, network, clock, saver, change };
}

test("an answer that is taken back after its save's reply was lost is taken back on the server too", async () => {
  const { client, network, clock, saver, change } = await aSaver();
  network.losesReplies = true;
  await change("expenses", { rentCents: 100 });
  await change("expenses", { rentCents: null });
  expect(saver.state().isSaved).toBe(false);
  network.losesReplies = false;
  await clock.setTimeout.mock.lastCall[0]();
  expect(saver.state()).toMatchObject({ isSaved: true, failure: undefined });
  expect((await client.get("/portal")).answers.expenses).toEqual({});
});

test("removing my only debt leaves the one that my spouse added on another phone", async () => {
  const { client, change } = await aSaver();
  const debts = { theirs: { creditorName: "Birch" } };
  await change("debts", { debts: { mine: { creditorName: "Alder" } } });
  await client.put("/portal/debts", { payload: { debts } });
  await change("debts", { debts: { mine: null } });
  expect((await client.get("/portal")).answers.debts).toEqual({ debts });
});
