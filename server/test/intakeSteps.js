import { apiClient } from "../../dev/apiClient.js";
import { tokenIn } from "../../rules/intake/intakeRequest.js";
import { aCase } from "./testServer.js";

/** A new case, with the things that staff and its client do about its intake. */
export async function aCaseWithClient(staff, changes) {
  const { id: caseId } = await staff.post("/cases", aCase(changes));
  const path = `/cases/${caseId}`;
  const read = (section) => staff.get(`${path}/workflow/${section}`);

  async function invite() {
    const link = await staff.post(`${path}/intake`);
    return { ...link, client: apiClient(staff.origin, tokenIn(link.url)) };
  }

  async function submit(answers) {
    const link = await invite();
    for (const [section, payload] of Object.entries(answers))
      await link.client.put(`/portal/${section}`, { payload });
    await link.client.post("/portal/submit");
    return link;
  }

  const dashboard = () => staff.get(`${path}/dashboard`);
  return {
    caseId,
    path,
    invite,
    submit,
    dashboard,
    payloadOf: async (section) => (await read(section)).payload,
    edit: async (section, payload) =>
      staff.put(`${path}/workflow/${section}`, { version: (await read(section)).version, payload }),
    /** Has the client submit these answers, imports them, and gives the conflicts. */
    importing: async (answers) =>
      (await staff.post(`/intake/${(await submit(answers)).id}/import`)).conflicts,
    settle: async ({ section, field }, keep, version) =>
      staff.send("POST", `/intake/${(await dashboard()).intake.id}/settle`, {
        section,
        field,
        keep,
        version,
      }),
  };
}
