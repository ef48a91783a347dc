import { act, render, screen, waitFor } from "@testing-library/react-native";
import { patchOf } from "../../rules/patches";
import { readWorkflow } from "../../rules/workflow/readWorkflow";
import { stepNamed } from "../../rules/workflow/steps";
import FieldFrame from "../src/components/forms/FieldFrame";
import FieldParts from "../src/components/forms/FieldParts";
import { useFieldForm } from "../src/hooks/useFieldForm";
import { sessionStore, setReadOnly } from "../src/services/session";
import { emptyFirm, openApp, press, setReachable, type } from "./phone";

jest.mock("../src/components/forms/FieldFrame", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("../src/components/forms/FieldFrame").default),
}));

async function openDebtorStep() {
  const { staff } = await emptyFirm();
  const { id } = await staff.post("/cases", { chapter: 7, debtorName: "Grace Abara", district: "ilnb" });
  await openApp(staff);
  await press(/Grace Abara/);
  await press(/Next: finish Debtor/);
  await screen.findByLabelText("Filing fee");
  return { staff, id, workspace: sessionStore.get().workspace };
}

test("a typed SSN is only ever in the unsent edit, and a keystroke redraws only its field", async () => {
  const { staff, id, workspace } = await openDebtorStep();
  await setReachable(false);
  await type("SSN or ITIN", "987654321");
  await screen.findAllByText(/Offline/);
  FieldFrame.mockClear();
  await type("City", "C");
  expect(new Set(FieldFrame.mock.calls.map(([{ label }]) => label))).toEqual(new Set(["City"]));
  expect(workspace.drafts.get(`section/${id}.debtor`).typed).toEqual({ address: { city: "C" } });

  await press("Next: Assets");
  await screen.findByText("Add asset");
  const [{ patch, ...entry }] = workspace.outbox.entries();
  expect(patch.payload.ssn).toBe("987-65-4321");
  expect(JSON.stringify([entry, workspace.list("section", id)])).not.toMatch(/987-?65-?4321/);

  await setReachable(true);
  await waitFor(async () => expect((await staff.get(`/cases/${id}`)).workflowStep).toBe(1));
  await press(/^Debtor/, "tab");
  await press("Show");
  await screen.findByDisplayValue("987-65-4321");
});

test("an old value from the history can be put back into a step", async () => {
  const { staff, id, workspace } = await openDebtorStep();
  const savedCity = async () => (await staff.get(`/cases/${id}/workflow/debtor`)).payload.address?.city;
  for (const city of ["Cicero", "Berwyn"]) {
    await type("City", city);
    await press(/^Debtor/, "tab");
    await waitFor(async () => expect(await savedCity()).toBe(city));
  }
  const [{ kind, recordId, changes }] = (await staff.get(`/cases/${id}/history`)).items;
  const undo = patchOf(changes.map(({ path, from }) => ({ path, to: from })));
  await press("Overview", "tab");
  await act(() => workspace.update(kind, workspace.get(kind, recordId), undo));
  await press("Workflow", "tab");
  await screen.findByDisplayValue("Cicero");
  await waitFor(async () => expect(await savedCity()).toBe("Cicero"));
});

test("read-only, the steps can be walked through but nothing can be changed", async () => {
  await openDebtorStep();
  await act(() => setReadOnly(false));
  await act(() => setReadOnly(true));
  await press(/Grace Abara/);
  await press("Workflow", "tab");
  expect((await screen.findByLabelText("City")).props.readOnly).toBe(true);
  await press("Next: Assets");
  await screen.findByText("None listed");
  expect(screen.queryByText("Add asset")).toBeNull();
  expect(sessionStore.get().workspace.outbox.entries()).toEqual([]);
});

test("a step's fields draw in the client's words with no session around them", () => {
  const { fields, parts } = stepNamed("debtor");
  const context = { ...readWorkflow({ id: "case", chapter: 7 }, [], []), forClient: true };
  const ClientForm = () => <FieldParts form={useFieldForm({ fields, context })} parts={parts} />;
  render(<ClientForm />);
  expect(screen.getByLabelText("Do you rent your home?")).toBeTruthy();
  expect(screen.queryByLabelText("Filing fee")).toBeNull();
  expect(screen.queryAllByRole("radio", { checked: true })).toEqual([]);
});
