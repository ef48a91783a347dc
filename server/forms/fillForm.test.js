import assert from "node:assert/strict";
import { test } from "node:test";
import { officialForms } from "../../rules/forms/officialForms.js";
import { parseMoney, sumOf } from "../../rules/money.js";
import { readWorkflow } from "../../rules/workflow/readWorkflow.js";
import { openPdf, readBoxes } from "../pdf/fillablePdf.js";
import { inReadingOrder, readTextRuns } from "../pdf/pageText.js";
import { captionedBlank } from "./fillForm.js";
import { jointCase, jointFacts, LONG_NAME } from "./test/jointCase.js";
import { bestBlank, fillAndRead } from "./test/readBack.js";

const facts = jointFacts();
const untouched = (changes, debts = []) => ({
  workflow: readWorkflow({ ...jointCase, ...changes }, [], debts),
  firm: { name: "Reed & Bell Law", address: {} },
});

const has = (values, wanted) =>
  assert.deepEqual(Object.fromEntries(Object.keys(wanted).map((name) => [name, values[name]])), wanted);
const sheets = (form, mapPages) => mapPages.map((mapPage, index) => form.sheet(index, mapPage));
const whole = (form, pageCount) => Object.assign({}, ...sheets(form, [...Array(pageCount).keys()]));
const valuesNamed = (pages, pattern) =>
  [pages]
    .flat()
    .flatMap(Object.entries)
    .flatMap(([name, value]) => (pattern.test(name) ? value : []));
const sum = (pages, pattern) => sumOf(valuesNamed(pages, pattern), parseMoney);

test("F6: every letter of a name prints, on every page of every public form", async () => {
  for (const { id } of officialForms.filter(({ isPrivate }) => !isPrivate)) {
    const { texts } = await fillAndRead(id, facts);
    for (const text of id === "b2030" ? texts.slice(0, 1) : texts)
      assert.match(text, /Begoña.*Wałęsa.*Nguyễn/, id);
    assert.match(texts[0], /Northern District of Illinois/, id);
    assert.doesNotMatch(texts.join("").replace(/[ -]/g, ""), /123456789|12703456/, id);
  }
});

test("a letter that the font lacks is reported", async () => {
  const { toComplete } = await fillAndRead("b106dec", untouched({ debtorName: "王 Wei" }));
  assert.ok(toComplete.includes("Form 106Dec, letters that cannot be printed: 王."));
});

test("the petition has both debtors, the bands and the attorney, and attaches what has no room", async () => {
  const form = await fillAndRead("b101", facts);
  has(whole(form, 8), {
    "caption.chapter": "13",
    "debtors.0.ssnLast4": "6789",
    "debtors.0.eins.0": "36-0000017",
    "debtors.0.mailingAddress.zip": "61036-1234",
    "debtors.1.suffix": "Jr.",
    "debtors.1.ssnLast4": undefined,
    "debtors.1.itinLast4": "3456",
    "debtors.1.venueReason": facts.workflow.debtor.spouse.venueReason,
    "earlierCases.0.filedOn": "03/04/2020",
    chapter11Kind: "none",
    isConsumerDebt: "true",
    isBusinessDebt: undefined,
    creditorBand: "0",
    assetBand: "2",
    debtBand: "4",
    "attorney.barNumber": "0000001",
    "firm.address.street2": "Suite 1400",
  });
  assert.match(form.texts[8], /Attachment to Form 101.*27-01234.*Line 2.*Former3.*Line 12.*Bakery 2/);
  assert.deepEqual(form.toComplete, ["Form 101, Part 7: signatures and dates."]);
});

test("Form 121 has the whole of an SSN and of an ITIN, and swears to the lack of neither", async () => {
  has((await fillAndRead("b121", facts)).sheet(0), {
    "debtors.0.ssn": "123-45-6789",
    "debtors.0.hasNoItin": undefined,
    "debtors.1.itin": "12-70-3456",
    "debtors.1.hasNoSsn": undefined,
  });
});

test("Schedule A/B's entries, with the attached one, add up to its totals", async () => {
  const form = await fillAndRead("b106ab", facts);
  const values = whole(form, 10);
  assert.match(form.texts[10], /Line 3\.5 1999 Ford F-350.*portion owned: \$1,000$/);
  assert.equal(sum(values, /^lines.*\.(valueCents|cents|byKind\.\w+)$/) + 100_000, 31_771_002);
  assert.equal(sum(values, /^parts.*cents$/), 31_771_002);
  has(values, {
    "totals.63": "317,710.02",
    "lines.1.rows.1.wholeValueCents": "30,000.00",
    "lines.10.has": "false",
    "lines.17.rows.5.text": "Checking: Credit Union 2, ending 1232",
    "lines.22.rows.6.text": "City Water",
  });
});

test("Schedule D continues with subtotals, and clips neither a large amount nor a long name", async () => {
  const form = await fillAndRead("b106d", facts);
  const pages = sheets(form, [0, 1, 1, 2, 2]);
  for (const page of pages.slice(0, 3)) assert.equal(sum(page, /amountCents/), parseMoney(page.pageTotal));
  assert.deepEqual(valuesNamed(pages, /^total$/), ["1,470,467.89"]);
  assert.equal(sum(pages, /pageTotal/), 147_046_789);
  has(pages[0], {
    "rows.0.collateral.unsecuredCents": "1,234,567.89",
    "rows.0.creditorName": "See attached note 1",
  });
  has(pages[4], { "rows.0.name": "Collector 7", "rows.0.line": "2.1", pageNumber: "5", pageCount: "5" });
  assert.ok(form.texts[5].endsWith(`Note 1, from line 2.1 ${LONG_NAME}`));
});

test("Schedule E/F lists each unsecured creditor once, from A to Z, and its entries add up to line 6", async () => {
  const form = await fillAndRead("b106ef", facts);
  const pages = sheets(form, [0, 1, 2, ...Array(9).fill(3), 4, 4, 5]);
  const [priority, others, totals] = [pages.slice(0, 2), pages.slice(2, 12), pages.at(-1)];
  const names = facts.workflow.debts
    .filter((debt) => !debt.secured && !debt.priority)
    .map((debt) => debt.creditorName);
  assert.deepEqual(
    valuesNamed(others, /creditorName/),
    names.sort(new Intl.Collator("en", { numeric: true }).compare),
  );
  assert.equal(valuesNamed(others, /\.line$/).at(-1), "4.30");
  assert.deepEqual(
    [sum(priority, /amountCents/), sum(priority, /priorityCents/), sum(totals, /6[a-d]/)],
    Array(3).fill(1_085_000),
  );
  assert.deepEqual([sum(others, /amountCents/), sum(totals, /6[f-i]/)], Array(2).fill(6_521_200));
  has(totals, { "lines.6e": "10,850.00", "lines.6f": "8,740.00", "lines.6j": "65,212.00", pageNumber: "15" });
  assert.deepEqual([form.texts.length, form.toComplete], [15, []]);
});

test("Schedules I and J add up, and the summary copies every schedule's total", async () => {
  const income = whole(await fillAndRead("b106i", facts), 2);
  assert.equal(sum(income, /lines\.([23]|8\w|11)$/) - sum(income, /lines\.5\w$/), 662_816);
  has(income, {
    "columns.0.lines.2": "4,441.67",
    "columns.1.job.timeThere": "7 years",
    "lines.12": "6,628.16",
  });

  const expenses = whole(await fillAndRead("b106j", facts), 3);
  assert.equal(sum(expenses, /^lines\.(?!2[23])/), 533_250);
  has(expenses, {
    "lines.4": "1,685.00",
    "lines.22c": "5,332.50",
    "lines.23c": "1,295.66",
    "dependents.1.age": "0",
  });

  has(whole(await fillAndRead("b106sum", facts), 2), {
    "lines.1c": "317,710.02",
    "lines.2": "1,470,467.89",
    "lines.3a": "10,850.00",
    "lines.3b": "65,212.00",
    "lines.3": "1,546,529.89",
    "lines.4": "6,628.16",
    "lines.5": "5,332.50",
    "lines.9g": "30,290.00",
  });
});

test("with an untouched workflow no question is answered, and the blanks are listed", async () => {
  // The case itself says its chapter (four times on the petition) and whether it is joint.
  const ticksFromTheCase = { b101: 4, b106sum: 1, b106j: 1 };
  for (const { id } of officialForms.filter(({ fill }) => fill === "full")) {
    const { written, toComplete } = await fillAndRead(id, untouched());
    assert.equal(written.join(" ").match(/\bX\b/g)?.length, ticksFromTheCase[id], id);
    assert.doesNotMatch(
      [...written, ...toComplete.map((gap) => gap.replace("or 0.00", ""))].join(" "),
      /0\.00|null|undefined|NaN/,
      id,
    );
    assert.notEqual(toComplete.length, 0, id);
  }
  const { toComplete } = await fillAndRead("b101", untouched());
  assert.ok(toComplete.includes("Form 101, line 8: filing fee."));
  assert.ok(toComplete.includes("Form 101, line 15, Debtor 2: credit counseling."));
});

test("a debt with only a name and an amount gets no guessed answer", async () => {
  const debts = [false, true].map((secured) => ({
    id: String(secured),
    creditorName: "Acme",
    amountCents: 500,
    secured,
  }));
  const unsecured = await fillAndRead("b106ef", untouched({}, debts));
  assert.deepEqual(valuesNamed(unsecured.sheet(1, 2), /^rows/), ["Acme", "5.00"]);
  assert.ok(unsecured.toComplete.includes("Form 106E/F, line 4.1: whether the claim is subject to offset."));
  const secured = await fillAndRead("b106d", untouched({}, debts));
  assert.deepEqual(valuesNamed(secured.sheet(0), /^rows/), ["5.00", "Acme"]);
  assert.ok(secured.toComplete.includes("Form 106D, line 2.1: the collateral's value."));
});

test("a form to complete outside has its caption, and keeps its other fields open", async () => {
  const namesIn = async (bytes) => new Set(readBoxes(await openPdf(bytes)).map(({ name }) => name));
  for (const { id } of officialForms.filter(({ fill, id }) => fill === "caption" && id !== "b2030")) {
    const blank = await bestBlank(id);
    const bytes = await captionedBlank(id, blank.bytes, untouched({ caseNumber: null }));
    assert.match(inReadingOrder((await readTextRuns(bytes, 1))[0]), /Begoña Wałęsa Nguyễn.*Łukasz/, id);
    const open = await namesIn(bytes);
    const closed = [...(await namesIn(blank.bytes))].filter((name) => !open.has(name));
    assert.deepEqual(closed.sort(), ["Bankruptcy District Information", "Debtor 1", "Debtor 2"], id);
  }
});

test("each kind of case needs its own forms", () => {
  const needed = (changes) =>
    officialForms.filter((form) => form.neededFor(untouched(changes).workflow)).map(({ number }) => number);
  const always = needed({ chapter: 11, chapter11Kind: "subchapter_v" });
  const further = (chapter) => needed({ chapter }).filter((number) => !always.includes(number));
  assert.deepEqual([7, 11, 13].map(further), [["108", "122A-1"], ["122B"], ["122C-1", "113"]]);
  assert.deepEqual(needed({ chapter: 11, debtorKind: "company", joint: false }), ["201"]);
});
