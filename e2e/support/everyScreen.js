/*
 * Every screen of the sample firm. A row has the screen's registered `name`, a `variant` where it has several rows,
 * who opens it (`as`: by default the attorney), its `path`, a text that it `shows` once its data is drawn, and its
 * `dialogs`, each as the names of the controls to press in turn. `:words` in a path are filled in by screensOf.
 */

const inCase = (key, rows) => rows.map((row) => ({ ...row, path: `/cases/:${key}${row.path}` }));
const openedBy = (as, rows) => rows.map((row) => ({ ...row, as }));
const step = (variant, shows) => ({ name: "Workflow", variant, path: `/workflow/${variant}`, shows });

export const everyScreen = [
  ...openedBy("visitor", [
    { name: "SignIn", path: "/sign-in", shows: "Forgot password?" },
    { name: "CreateAccount", path: "/create-account", shows: "Continue" },
    { name: "CodeSignIn", path: "/sign-in/code", shows: "Send the code" },
    { name: "ForgotPassword", path: "/forgot-password", shows: "Send the code" },
    // It has no address of its own, and comes from sending this `typing`.
    {
      name: "EnterCode",
      path: "/forgot-password",
      typing: { "E-mail": "nobody@example.com" },
      shows: "Send a new code",
    },
  ]),
  { name: "ChooseFirm", as: "newcomer", path: "/", shows: "Create firm" },

  { name: "Home", path: "/", shows: /^Next up/, dialogs: [["Add"]] },
  { name: "Cases", path: "/cases", shows: /^Chapter 13 · N\.D\. Ill/, dialogs: [["Filter by chapter"]] },
  { name: "Calendar", variant: "month", path: "/calendar", shows: "Deadline" },
  { name: "Calendar", variant: "upcoming", path: "/calendar?view=upcoming", shows: "Signing meeting" },
  { name: "Account", path: "/account", shows: "Edit profile", dialogs: [["Sign out"]] },
  { name: "NewCase", path: "/cases/new", shows: "Trustee", dialogs: [["District"]] },
  { name: "NewEvent", path: "/calendar/new", shows: "Save event", dialogs: [["Case"], ["Pick a time"]] },
  { name: "EditEvent", path: "/calendar/:deadline", shows: "Open the case" },
  { name: "UnsentChanges", path: "/account/unsent", shows: "Everything is sent" },
  { name: "YourProfile", path: "/account/profile", shows: "Save changes" },
  { name: "ChangePassword", path: "/account/password", shows: "Save password" },

  ...inCase("ortega", [
    { name: "Overview", path: "", shows: /^Next: /, dialogs: [["Call"], ["Close case"], ["Delete case"]] },
    step("debtor", /^First name/),
    step("assets", "Next: Debts"),
    step("debts", "Next: Income"),
    step("income", "Next: Expenses"),
    step("expenses", "Finish"),
    { name: "Documents", path: "/documents", shows: "Still needed" },
    { name: "Tasks", path: "/tasks", shows: "To do", dialogs: [["Add from a process"]] },
    { name: "Events", path: "/events", shows: "File before the sale" },
    { name: "Credit", variant: "report", path: "/credit", shows: "Creditors", dialogs: [["New report"]] },
    { name: "History", path: "/history", shows: /^Jordan Bell · / },
    { name: "EditCase", path: "/edit", shows: "Save changes" },
    {
      name: "EditNote",
      as: "staff",
      path: "/notes/:note",
      shows: "Delete meeting note",
      dialogs: [["Delete meeting note"]],
    },
    { name: "NewDebt", path: "/debts/new", shows: "Save debt" },
    { name: "EditDebt", path: "/debts/:debt", shows: "Save changes" },
    { name: "NewDocument", path: "/documents/new", shows: "Save document" },
    { name: "Document", path: "/documents/:document", shows: /^1 page/, dialogs: [["Delete file"]] },
    { name: "EditDocument", path: "/documents/:document/edit", shows: "Save changes" },
    { name: "NewTask", path: "/tasks/new", shows: "Save task" },
    { name: "EditTask", path: "/tasks/:task", shows: "Delete task" },
    { name: "NewCaseEvent", path: "/events/new", shows: "Save event" },
    { name: "EditCaseEvent", path: "/events/:event", shows: "Open the case" },
    { name: "Intake", variant: "not invited", path: "/intake", shows: "Create link" },
    {
      name: "Packet",
      variant: "preparing",
      path: "/packet",
      shows: "Chapter 13 for Castellano",
      dialogs: [[/Form 107/], [/^Record a filing/]],
    },
    { name: "PacketFile", path: "/packet/trustee", shows: /^For the trustee only/ },
  ]),
  { name: "Credit", variant: "no report", path: "/cases/:obrien/credit", shows: "Request report" },
  { name: "Intake", variant: "submitted", path: "/cases/:nguyen/intake", shows: "Read the answers" },
  {
    name: "Intake",
    variant: "sent",
    path: "/cases/:haddad/intake",
    shows: "Not started",
    dialogs: [["New link", "Create link", "E-mail"]],
  },
  { name: "IntakeAnswers", path: "/cases/:nguyen/intake/answers", shows: "First name" },
  {
    name: "Packet",
    variant: "ready",
    path: "/cases/:kowalski/packet",
    shows: "Generate again",
    dialogs: [["File with the court"], [/^Get the upload package/]],
  },
  { name: "Packet", variant: "filed", path: "/cases/:lindqvist/packet", shows: "Receipt number" },

  ...openedBy("admin", [
    { name: "FirmSettings", path: "/account/firm", shows: "Members and roles" },
    {
      name: "Members",
      path: "/account/firm/members",
      shows: "Jordan Bell",
      dialogs: [[/^Jordan Bell/], ["E-mail"]],
    },
    {
      name: "FirmProfile",
      path: "/account/firm/profile",
      shows: "Attorneys",
      dialogs: [[/^Reed & Bell/], [/^Avery Reed/]],
    },
    {
      name: "OfficialForms",
      path: "/account/firm/forms",
      shows: /forms on file$/,
      dialogs: [[/Form 101 · /]],
    },
    { name: "Processes", path: "/account/firm/processes", shows: "Your processes" },
    { name: "NewProcess", path: "/account/firm/processes/new", shows: "Save process" },
    { name: "EditProcess", path: "/account/firm/processes/:process", shows: "Run the conflict check" },
    { name: "PacketTemplates", path: "/account/firm/packet-templates", shows: "Your templates" },
    {
      name: "PacketTemplate",
      path: "/account/firm/packet-templates/:template",
      shows: "Meant for",
      dialogs: [[/^More about/], ["Add a part"]],
    },
    {
      name: "FirmFile",
      path: "/account/firm/pdfs/:pdf",
      shows: /^Verification of creditor/,
      dialogs: [["Edit"]],
    },
    {
      name: "Connections",
      path: "/account/firm/connections",
      shows: "Sync now",
      dialogs: [["Connect"], ["Defaults"]],
    },
    { name: "ImportCases", path: "/account/firm/import", shows: "Bring your cases in" },
  ]),
].map((row) => ({ ...row, title: row.variant ? `${row.name} (${row.variant})` : row.name }));

async function idsIn({ admin, caseIds }) {
  const ortega = await admin.get(`/cases/${caseIds.ortega}/dashboard`);
  const whitfield = await admin.get(`/cases/${caseIds.whitfield}/dashboard`);
  const library = await admin.get("/packet-templates");
  return {
    ...caseIds,
    note: ortega.notes[0].id,
    debt: ortega.debts.find(({ secured }) => secured).id,
    task: ortega.tasks[0].id,
    event: ortega.events.find(({ allDay }) => !allDay).id,
    document: ortega.documents.find(({ type, fileName }) => type === "paystub" && fileName).id,
    deadline: whitfield.events.findLast(({ rule }) => rule).id,
    process: (await admin.get("/processes")).items[0].id,
    template: library.items.find(({ builtIn }) => !builtIn).id,
    pdf: library.files[0].id,
  };
}

/** The rows for a running demo (dev/startDemo.js), each with its real `path`, a `title` and the `client` to open it as. */
export async function screensOf({ sample, visitor, newUser }) {
  const ids = await idsIn(sample);
  const clients = { ...sample, visitor, newcomer: await newUser("Casey Quinn") };
  return everyScreen.map(({ as = "attorney", ...screen }) => ({
    ...screen,
    as,
    client: clients[as],
    path: screen.path.replace(/:(\w+)/g, (_, key) => ids[key]),
  }));
}
