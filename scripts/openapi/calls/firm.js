import { joinFields, memberFields, newFirmFields } from "../../../rules/accounts/firmFields.js";
import { invitationFields } from "../../../rules/accounts/invitationFields.js";
import { barFields, officeFields } from "../../../rules/forms/firmProfileFields.js";
import { officialForms } from "../../../rules/forms/officialForms.js";
import { pagingQuery } from "../../../rules/records/listQuery.js";
import { changed, entered, fromZod, stored } from "../fieldSchemas.js";
import { documentProblems } from "../problems.js";
import { among, arrayOf, id, instant, listOf, named, noted, object, text, together } from "../shapes.js";

const alreadyMember = { 422: { already_member: "The caller belongs to a firm." } };
const lastAdmin = { 422: { last_admin: "The firm would have no admin." } };
const notABlank = {
  422: {
    unknown_form: "It is no official form that Quittance fills.",
    unknown_edition: "Quittance fills another edition.",
    unknown_fields: "Its fields differ from those of the court's copy.",
    not_blank: "It holds answers.",
  },
};

export const firm = {
  tag: "Firm",
  schemas: {
    Firm: object({ id, name: text, createdAt: instant }, { inviteCode: noted(text, "Only for admins.") }),
    Member: together(
      object({ id, firmId: id, email: text, displayName: text, createdAt: instant }),
      stored(memberFields),
    ),
    Attorney: together(object({ id, name: text, email: text }), stored(barFields)),
    FirmProfile: together(
      object({ name: text, attorneys: arrayOf(named("Attorney")) }),
      stored(officeFields),
    ),
    BlankForm: object({
      id,
      formId: among(officialForms.map((form) => form.id)),
      edition: text,
      fileName: text,
      addedAt: instant,
    }),
  },
  calls: {
    "POST /firms": {
      summary: "Create a firm",
      notes: "The caller becomes its admin, and the token stays good.",
      body: entered(newFirmFields),
      gives: named("Firm"),
      problems: [alreadyMember, { 403: { firms_closed: "This server takes no new firms." } }],
    },
    "POST /firms/join": {
      summary: "Join a firm",
      notes: "The caller joins as staff, and the admins get an e-mail.",
      body: entered(joinFields),
      gives: named("Firm"),
      problems: [alreadyMember],
    },
    "GET /firm": { summary: "Read the firm", gives: named("Firm") },
    "POST /firm/invite-code": { summary: "Replace the invite code", gives: named("Firm") },
    "POST /firm/invitations": {
      summary: "Mail the invite code",
      body: entered(invitationFields),
      gives: named("Mailed"),
    },
    "GET /members": {
      summary: "List members",
      query: fromZod(pagingQuery.schema),
      gives: listOf(named("Member")),
    },
    "PUT /members/:userId": {
      summary: "Change a role",
      notes:
        "Attorneys always have `isAttorney`, and staff never. An admin who has it may do what attorneys do.",
      body: changed(memberFields),
      gives: named("Member"),
      problems: [lastAdmin],
    },
    "DELETE /members/:userId": {
      summary: "Remove a member",
      notes: "Their sessions end, and the invite code is replaced.",
      problems: [lastAdmin],
    },
    "GET /firm/profile": { summary: "Read the firm profile", gives: named("FirmProfile") },
    "PUT /firm/profile": {
      summary: "Save the firm profile",
      body: changed(officeFields),
      gives: named("FirmProfile"),
    },
    "PUT /firm/attorneys/:userId": {
      summary: "Save a bar number",
      body: changed(barFields),
      gives: named("Attorney"),
    },
    "GET /firm/forms": { summary: "List blank forms", gives: listOf(named("BlankForm")) },
    "POST /firm/forms": {
      summary: "Add a blank form",
      notes: "It is recognized by its first page, and replaces an earlier blank of that form.",
      form: object({}),
      gives: named("BlankForm"),
      problems: [documentProblems, notABlank],
    },
    "DELETE /firm/forms/:id": { summary: "Remove a blank form" },
  },
};
