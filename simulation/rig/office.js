import { after } from "node:test";
import { dashboardRead } from "../../app/src/sync/reads/caseReads.js";
import { aCase, startTestServer } from "../../server/test/testServer.js";
import { createDevice } from "./device.js";
import { createVirtualClock } from "./virtualClock.js";
import { weathers } from "./weather.js";

export const MINUTE = 60_000;

export const server = await startTestServer();
after(server.stop);

/** One case, which I have opened on my `phone`, and a `colleague` who calls the server directly. */
export async function openOffice(caseValues) {
  const clock = createVirtualClock();
  const { attorney, staff: colleague, admin } = await server.newFirm();
  const phone = createDevice({ server, member: attorney, clock });
  await phone.start();

  async function refresh(id = caseId, { workspace } = phone) {
    workspace.markUsed(dashboardRead(id));
    workspace.refresh(dashboardRead(id), { afresh: true });
    await clock.pass(100);
  }

  async function openNewCase(values) {
    const { id } = await colleague.post("/cases", aCase(values));
    await refresh(id);
    return id;
  }

  const caseId = await openNewCase(caseValues);
  const shownCase = (id = caseId) => phone.workspace.get("case", id);

  return {
    clock,
    phone,
    me: attorney,
    colleague,
    admin,
    caseId,
    refresh,
    openNewCase,
    shownCase,
    serverCase: (id = caseId) => colleague.get(`/cases/${id}`),
    serverNotes: async (id = caseId) =>
      (await colleague.get(`/notes?caseId=${id}`)).items.map(({ text }) => text),
    status: () => phone.workspace.status(),
    waiting: () => phone.workspace.outbox.entries(),
    writesSent: () => phone.requests.filter(({ key }) => key),

    editCase: (changes, id) => phone.workspace.update("case", shownCase(id), changes),
    addNote: (text, id = caseId) =>
      phone.workspace.create("note", phone.workspace.newId(), { caseId: id, date: "2027-01-07", text }),

    /** Another member's device, with the case open. */
    async openOn(member) {
      const device = createDevice({ server, member, clock });
      await device.start();
      await refresh(caseId, device);
      return device;
    },

    /** Changes the phone's network, and lets two minutes pass. */
    async networkTurns(weather) {
      phone.weather = weathers[weather] ?? weather;
      phone.workspace?.connection.check();
      await clock.pass(2 * MINUTE);
    },
  };
}

export const UP_TO_DATE = { state: "upToDate", count: 0 };

/** A network that treats some requests in its own way, and is clear for the rest. */
export const onlyFor = (isAffected, weather) => (passage) =>
  weathers[isAffected(passage.request) ? weather : "clear"](passage);
