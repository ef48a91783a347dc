const PEOPLE = { debtorKind: "individual" };
const ALL = [7, 11, 13];
const IF_ASSETS = { 7: "if there are assets" };

const from = (anchor) => (days, title, authority, chapters, only, more) => ({
  anchor,
  days,
  title,
  authority,
  chapters,
  only,
  ...more,
});
const petition = from("petitionDate");
const meeting = from("first341Date");

/**
 * The deadlines of a voluntary case that has not changed chapter. `only` is what else must be true of the case.
 * A deadline that `neverRolls` stays on a weekend or holiday, which is the cautious reading of its statute.
 */
// prettier-ignore
export const deadlineRules = {
  "schedules": petition(14, "Schedules and statements due", "Rule 1007(c)(1)", ALL),
  "counseling-certificate": petition(14, "Counseling certificate due", "Rule 1007(c)(3)", ALL, PEOPLE, {
    note: "It applies if the certificate was not filed with the petition.",
  }),
  "attorney-fee-disclosure": petition(14, "Attorney fee disclosure due", "Rule 2016(b)", ALL),
  "equity-holders-list": petition(14, "List of equity holders due", "Rule 1007(a)(3)", [11], { debtorKind: "company" }),
  "chapter-13-plan": petition(14, "Chapter 13 plan due", "Rule 3015(b)", [13]),
  "first-plan-payment": petition(30, "First plan payment", "11 U.S.C. § 1326(a)(1)", [13]),
  "statement-of-intention": petition(30, "Statement of intention due", "11 U.S.C. § 521(a)(2)(A)", [7], PEOPLE, {
    endsAtMeeting: true,
  }),
  "stay-extension-hearing": petition(30, "Last day for a stay extension hearing", "11 U.S.C. § 362(c)(3)", ALL, PEOPLE, {
    neverRolls: true,
    note: "It applies if an earlier case was dismissed in the past year.",
  }),
  "automatic-dismissal": petition(45, "Last day to file missing papers", "11 U.S.C. § 521(i)(1)", [7, 13], PEOPLE, {
    neverRolls: true,
  }),
  "proof-of-claim": petition(70, "Proofs of claim due", "Rule 3002(c)", [7, 13], {}, { marks: IF_ASSETS }),
  "government-proof-of-claim": petition(180, "Government claims due", "Rule 3002(c)(1); 11 U.S.C. § 502(b)(9)", ALL, {}, {
    marks: IF_ASSETS,
  }),
  "subchapter-v-conference": petition(60, "Last day for the status conference", "11 U.S.C. § 1188(a)", [11], { chapter11Kind: "subchapter_v" }),
  "subchapter-v-plan": petition(90, "Subchapter V plan due", "11 U.S.C. § 1189(b)", [11], { chapter11Kind: "subchapter_v" }),
  "plan-exclusivity-ends": petition(120, "Plan exclusivity ends", "11 U.S.C. § 1121(b)", [11], { chapter11Kind: "ordinary" }),
  "small-business-plan": petition(300, "Small business plan due", "11 U.S.C. § 1121(e)(2)", [11], { chapter11Kind: "small_business" }),
  "tax-return-to-trustee": meeting(-7, "Tax return to trustee", "Rule 4002(b)(3)", [7, 13], PEOPLE),
  "past-tax-returns": meeting(-1, "Four years of tax returns filed", "11 U.S.C. § 1308(a)", [13]),
  "perform-intention": meeting(30, "Surrender, redeem or reaffirm", "11 U.S.C. § 521(a)(2)(B)", [7], PEOPLE),
  "discharge-objection": meeting(60, "Objections to discharge due", "Rule 4004(a)", [7, 13], PEOPLE),
  "dischargeability-complaint": meeting(60, "Dischargeability complaints due", "Rule 4007(c)", ALL, PEOPLE),
  "reaffirmation": meeting(60, "Reaffirmation agreements due", "Rule 4008(a)", [7], PEOPLE),
  "debtor-education": meeting(60, "Debtor education certificate (target)", "Rule 1007(c)(4)", [7], PEOPLE, {
    note: "Treat it as a target: the December 2026 amendments may have dropped this date, though not the course.",
  }),
};

export const appliesTo = ({ chapters, only = {} }, caseRecord) =>
  chapters.includes(caseRecord.chapter) && Object.keys(only).every((name) => caseRecord[name] === only[name]);
