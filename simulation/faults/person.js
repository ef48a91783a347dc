import { conflictIn } from "../../app/src/sync/decisions.js";
import { isConflict } from "../../app/src/sync/entries.js";
import { casePageRead, dashboardRead } from "../../app/src/sync/reads/caseReads.js";
import { applyPatch, patchOf, valueAt } from "../../rules/patches.js";
import { recordKinds } from "../../rules/records/recordKinds.js";
import { marksIn } from "./diary.js";
import { calendarRead } from "./editKinds.js";

const isStorageFull = (error) => /quota|closed/.test((error.cause ?? error).message);

/** Someone who uses a device at random, as its screens would, and writes down what they do and see. */
export function createPerson({ device, dice, diary, editKinds }) {
  const write = (what, recordId, details) => diary.write({ who: device.name, what, recordId, ...details });
  // Like drafts, these outlive a restart.
  const openForms = [];
  let busyIn;

  const anyCase = (workspace) => dice.pick(workspace.list("case"))?.id;

  function openForm(workspace) {
    const row = dice.pick(editKinds);
    const caseId = anyCase(workspace);
    if (!caseId) return undefined;
    // Screens show an unsaved step as blank only once the whole case is on the device.
    if (row.idsIn && !workspace.isWhole(caseId)) return undefined;
    const records = row.idsIn?.(caseId).map((id) => workspace.get(row.kind, id));
    const opened = dice.pick(records ?? workspace.list(row.kind, caseId));
    if (!opened) return undefined;
    const values = recordKinds[row.kind].valuesOf(opened);
    write("opened", opened.id, { values });
    return { row, opened, values };
  }

  async function edit(recordId, details, save) {
    const line = write("edited", recordId, details);
    await save();
    line.isSaved = true;
  }

  function saveForm(workspace, form) {
    if (!form) return undefined;
    const { row, opened, values } = form;
    if (row.canDelete && dice.chance(0.12))
      return edit(opened.id, { replacing: marksIn(values) }, () => workspace.remove(row.kind, opened));
    const [path, mark] = [dice.pick(row.paths), diary.newMark()];
    return edit(opened.id, { path, mark, replacing: marksIn(valueAt(values, path)) }, () =>
      workspace.update(row.kind, opened, patchOf([{ path, to: mark }])),
    );
  }

  function create(workspace) {
    const { kind, paths, newValues } = dice.pick(editKinds.filter((row) => row.newValues));
    const [id, caseId, path, mark] = [
      workspace.newId(),
      anyCase(workspace),
      dice.pick(paths),
      diary.newMark(),
    ];
    if (!caseId && kind !== "case") return undefined;
    const values = applyPatch(newValues(caseId), patchOf([{ path, to: mark }]));
    return edit(id, { path, mark }, () => workspace.create(kind, id, values));
  }

  function discard(workspace, entries, conflict) {
    if (conflict) write("decided", entries[0].recordId, { conflict });
    for (const { recordId, action, patch } of entries)
      write("decided", recordId, { dropping: marksIn(patch), dropsDelete: action === "delete" });
    return workspace.discard(entries);
  }

  function settleConflict(workspace, entries) {
    const { edit: mine, theirs, clashes } = conflictIn(entries);
    const conflict = { mine: mine.baseVersion, theirs: theirs.version };
    if (dice.chance(0.3)) return discard(workspace, entries, conflict);
    const yielded = clashes.filter(() => dice.chance(0.3));
    const overwritten = clashes.filter((clash) => !yielded.includes(clash)).map((clash) => clash.theirs);
    write("decided", mine.recordId, {
      conflict,
      dropping: marksIn(yielded.map(({ to }) => to)),
      replacing: marksIn(mine.action === "delete" ? theirs : overwritten),
    });
    return workspace.overwrite(
      entries,
      Object.fromEntries(yielded.map(({ path }) => [path.join("."), "theirs"])),
    );
  }

  function decide(workspace) {
    const parked = dice.pick(workspace.outbox.entries().filter(({ refusal }) => refusal));
    if (!parked) return undefined;
    const entries = workspace.outbox.entriesFor(parked.kind, parked.recordId);
    if (isConflict(parked)) return settleConflict(workspace, entries);
    return dice.chance(0.2)
      ? workspace.sendAgain(entries)
      : discard(workspace, workspace.withDependents(entries));
  }

  function look(workspace) {
    const caseId = anyCase(workspace);
    const read =
      caseId && dice.chance(0.75) ? dashboardRead(caseId) : dice.pick([casePageRead({}), calendarRead]);
    workspace.markUsed(read);
    workspace.refresh(read, { afresh: dice.chance(0.3) });
  }

  const deeds = [
    [7, (workspace) => saveForm(workspace, openForm(workspace))],
    [3, (workspace) => openForms.push(openForm(workspace))],
    [3, (workspace) => saveForm(workspace, openForms.shift())],
    [1, create],
    [5, decide],
    [3, look],
  ];

  /** Does one thing, unless the app is not open or is still busy with the last. */
  async function perform(deed) {
    const { workspace } = device;
    if (!workspace || busyIn === workspace) return;
    busyIn = workspace;
    try {
      await deed(workspace);
    } catch (error) {
      if (!isStorageFull(error)) throw error;
    }
    if (busyIn === workspace) busyIn = undefined;
  }

  return { act: () => perform(dice.weighted(deeds)), decide: () => perform(decide) };
}
