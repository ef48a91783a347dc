import { validValues } from "../../rules/fields/checkFields.js";
import { planSettlement, sectionIn } from "../../rules/intake/differences.js";
import { importAction } from "../../rules/intake/intakeDeeds.js";
import * as intakes from "../../rules/intake/intakeRequest.js";
import { revisedDebt } from "../../rules/intake/mergeDebts.js";
import { planImport } from "../../rules/intake/planImport.js";
import { portalView, rowToFill, sentFile } from "../../rules/intake/portalView.js";
import { answersInReply } from "../../rules/intake/questionnaire.js";
import { notFound } from "../../rules/problems.js";
import { addDocument } from "./memoryDocuments.js";
import { newId } from "./memoryRecords.js";
import { writeSection } from "./memoryWorkflow.js";

const intakesByCase = ({ records }) => records.table("intakes");
const holdersByToken = (state) => (state.linkHolders ??= new Map());

function keep(request, intake, action) {
  const { caseId } = intake;
  intakesByCase(request).set(caseId, intake);
  if (action) request.records.addToHistory({ caseId, kind: "case", recordId: caseId, action });
  return intake;
}

function createLink(request) {
  const { state, records, actor, params } = request;
  const { id: caseId } = records.find("case", params.id);
  const earlier = intakesByCase(request).get(caseId) ?? intakes.blankIntake(newId(), caseId);
  const token = newId();
  const intake = {
    ...intakes.withNewLink(earlier, token, actor),
    firmName: state.firms.get(actor.firmId).name,
  };
  keep(request, intake, "inviteClient");
  holdersByToken(state).set(token, {
    id: intake.id,
    firmId: actor.firmId,
    caseId,
    displayName: intakes.CLIENT_NAME,
  });
  records.advanceCase(caseId, { happening: "inviteSent" });
  return { ...intakes.intakeSummary(intake), url: `http://localhost/portal#${token}`, isLocal: true };
}

function mailLink({ body }, intake) {
  validValues(intakes.linkMailFields, body);
  intakes.checkLinkToMail(intake, intakes.tokenIn(body.url));
  return { delivery: "terminal" };
}

const caseDataOf = ({ records }, { caseId }) => ({
  caseRecord: records.find("case", caseId),
  sections: records.list("section", caseId),
  debts: records.list("debt", caseId),
});

function carryOut(request, { intake, patches, debtWrites }) {
  const { records } = request;
  const { caseId, conflicts } = keep(request, intake);
  const caseData = caseDataOf(request, intake);
  for (const [section, payload] of Object.entries(patches))
    writeSection(records, importAction(section), sectionIn(caseData, section), { payload });
  for (const { action, id, values } of debtWrites) {
    const debt = records.table("debt").get(id);
    if (debt) records.write("debt", action, debt, values && revisedDebt(debt, values, caseData.caseRecord));
    else records.create("debt", { ...values, id, caseId, source: "intake" });
  }
  return { caseId, conflicts };
}

function importAnswers(request, intake) {
  const { state, records } = request;
  const caseData = caseDataOf(request, intake);
  const plan = planImport(intake, caseData, {
    ssns: records.table("ssns").get(sectionIn(caseData, "debtor").id) ?? {},
    staffSaves: state.history.filter(({ kind, action }) => kind === "section" && action === "update"),
    newId,
  });
  if (intake.awaitsImport) {
    keep(request, intake, "importIntake");
    records.advanceCase(intake.caseId, { happening: "dataEntered" });
  }
  return carryOut(request, plan);
}

function saveAnswers(request, intake) {
  const { section } = request.params;
  const { answers } = keep(request, intakes.withAnswers(intake, section, request.body));
  return { section, payload: answersInReply(answers)[section] };
}

function addFile(request, intake) {
  const { records, body } = request;
  const id = rowToFill(records.list("document", intake.caseId), body.id);
  const document = addDocument({ records, params: { id: intake.caseId }, body: { id, file: body.file } });
  keep(request, intakes.withUpload(intake, document));
  return sentFile(document);
}

const forStaff = (method, ending, status, work) => ({
  method,
  path: `/intake/:id${ending}`,
  status,
  handle(request) {
    const intake = [...intakesByCase(request).values()].find(({ id }) => id === request.params.id);
    if (!intake) throw notFound("questionnaire");
    return work(request, intake);
  },
});

const forClient = (method, ending, status, work) => ({
  method,
  path: `/portal${ending}`,
  status,
  access: (token, state) => holdersByToken(state).get(token) ?? {},
  handle(request) {
    const intake = intakesByCase(request).get(request.actor.caseId);
    intakes.checkLink(intake, request.token);
    return work(request, intake);
  },
});

export const memoryIntake = {
  routes: [
    { method: "post", path: "/cases/:id/intake", status: 201, handle: createLink },
    forStaff("get", "", 200, (_, intake) => ({
      ...intakes.intakeSummary(intake),
      answers: answersInReply(intake.answers),
    })),
    forStaff("post", "/email", 202, mailLink),
    forStaff("delete", "/link", 204, (request, intake) =>
      keep(request, intakes.withoutLink(intake), "revokeInvite"),
    ),
    forStaff("post", "/import", 200, importAnswers),
    forStaff("post", "/settle", 200, (request, intake) =>
      carryOut(request, planSettlement(intake, caseDataOf(request, intake), request.body, newId)),
    ),
    forClient("get", "", 200, ({ records }, intake) =>
      portalView(intake, records.find("case", intake.caseId), records.list("document", intake.caseId)),
    ),
    forClient("put", "/:section", 200, saveAnswers),
    forClient("post", "/documents", 201, addFile),
    forClient("post", "/submit", 200, (request, intake) => ({
      status: keep(request, intakes.asSubmitted(intake), !intakes.isHandedIn(intake) && "submitIntake")
        .status,
    })),
  ],

  dashboard(request, { id }) {
    const intake = intakesByCase(request).get(id);
    return { intake: intake ? intakes.intakeSummary(intake) : null };
  },

  afterWrite(request, { kind, before, after }) {
    if (kind.name === "case" && !after) intakesByCase(request).delete(before.id);
  },
};
