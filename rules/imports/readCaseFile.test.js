import assert from "node:assert/strict";
import { test } from "node:test";
import { districts } from "../districts.js";
import { readProcessFile } from "../tasks/readProcessFile.js";
import { caseSpellings } from "./caseSpellings.js";
import { importSettings, readCaseFile } from "./readCaseFile.js";

const read = (text, fields = {}) => readCaseFile(Buffer.from(text), importSettings(fields));
const DEFAULTS = { defaultChapter: "7", defaultDistrict: "ilnb" };
const valuesIn = (text, name, fields = DEFAULTS) =>
  read(text, fields).cases.map(({ values }) => values[name]);

const joined = (rows, separator = ",", ending = "\n") =>
  rows.map((cells) => cells.join(separator)).join(ending);

const waysToSave = {
  semicolons: (rows) => joined(rows, ";", "\r\n"),
  tabs: (rows) => joined(rows, "\t", "\r"),
  "a byte-order mark": (rows) => `\uFEFF${joined(rows)}`,
  "a sep line": (rows) => `sep=;\n${joined(rows, ";")}`,
  "capital headers": ([header, ...rows]) =>
    joined([header.map((name) => ` ${name.toUpperCase()} `), ...rows]),
  "empty rows": (rows) => `\n${joined(rows, ",", "\n\n,,\n")}\n\n`,
  "a title": (rows) =>
    `Report\nExported by Reed, Bell, Lee, and others, on Jan 5, 2027\n\n${joined(rows, ";")}`,
  "decomposed accents": (rows) => joined(rows).normalize("NFD"),
};

for (const [way, save] of Object.entries(waysToSave)) {
  test(`both readers take a file with ${way}`, () => {
    const { cases, problems } = read(
      save([
        ["First name", "Last name", "Trustee", "Chapter", "Court"],
        ["José", "Muñoz", "", "Ch. 13", "N.D. Ill."],
        ["Ann", "Lee", '"Feldman, David"', "7", "Northern District of Illinois"],
      ]),
    );
    assert.deepEqual(problems, []);
    assert.deepEqual(
      cases.map(({ values }) => [values.debtorName, values.chapter, values.district, values.trustee]),
      [
        ["José Muñoz", 13, "ilnb", null],
        ["Ann Lee", 7, "ilnb", "Feldman, David"],
      ],
    );
    const { tasks } = readProcessFile(
      Buffer.from(
        save([
          ["Task", "Due"],
          ['"Call Renée, then write"', "M-14"],
        ]),
      ),
    );
    assert.deepEqual(Object.values(tasks), [
      { title: "Call Renée, then write", due: "before341", days: 14, debtorKind: null },
    ]);
  });
}

test("a file that cannot be trusted is refused with its cause", () => {
  for (const reader of [read, readProcessFile]) {
    for (const encoding of ["latin1", "utf16le"])
      assert.throws(() => reader(Buffer.from("Name\nJosé Díaz", encoding)), /not UTF-8/);
    assert.throws(() => reader(Buffer.from('Name\nAnn Lee\n"Bo Ray\nCy Orr')), /Row 3 has a quotation mark/);
    assert.throws(() => reader(Buffer.from("Name,Chapter\n")), /no rows/);
    assert.throws(() => reader(Buffer.from(`Name\n${"Ann Lee\n".repeat(20_001)}`)), { status: 413 });
  }
});

test("every district is known by its id, name and citation, and a state with several is not guessed", () => {
  const { read: districtIn } = caseSpellings.district;
  for (const { id, name, shortName } of districts)
    for (const text of [
      id.toUpperCase(),
      name,
      shortName,
      `Bankr. ${shortName}`,
      `U.S. Bankruptcy Court for the ${name}`,
    ])
      assert.equal(districtIn(text), id, text);
  assert.deepEqual(
    ["Illinois Northern", "NDIL", "SDNY", "Illinois", "Virginia"].map((text) => districtIn(text)),
    ["ilnb", "ilnb", "nysb", undefined, undefined],
  );
});

test("dates are read in any clear spelling, and never when the day may be first", () => {
  const withDates = (dates) => `Name;Date filed\n${dates.map((date) => `Ann Lee;${date}`).join("\n")}`;
  const clear = [
    "3/4/2026",
    "03-04-26",
    "2026-03-04T00:00:00Z",
    "3/4/2026 12:00 AM",
    "4-Mar-26",
    "Wednesday, March 4, 2026",
    "20260304",
  ];
  assert.deepEqual(
    valuesIn(withDates(clear), "petitionDate"),
    clear.map(() => "2026-03-04"),
  );
  for (const dates of [["04/03/2026", "25/03/2026"], ["04.03.2026"]]) {
    const { cases, problems } = read(withDates(dates), DEFAULTS);
    assert.deepEqual(cases, []);
    assert.match(problems[0].message, /year first/);
  }
});

test("each bad row is named as the spreadsheet numbers it, with its cause", () => {
  const rows = [
    "Ann Lee,12,",
    "",
    "Lee, Bo,7,Draft",
    "Cy Orr,7,Filed",
    "Acme LLC,13,",
    "Di Fox,7 or 13,",
    "Ed Poe,7,",
    "Total,6",
  ];
  const { problems, cases } = read(`Cases\nName,Chapter,Status\n${rows.join("\n")}`, DEFAULTS);
  assert.deepEqual(
    cases.map(({ row }) => row),
    [9],
  );
  assert.deepEqual(
    problems.map(({ row, message }) => `${row} ${message}`),
    [
      "3 Chapter “12”: Use 7, 11 or 13.",
      "5 It has more cells than the header. Put quotes around a value that holds the separator.",
      "6 A filed case needs its case number.",
      "7 Chapter “13”: A company cannot file under Chapter 13.",
      "8 Chapter “7 or 13”: Use 7, 11 or 13.",
      "10 This looks like a total or a note under the table.",
    ],
  );
});

test("a row counter is no case number, a spouse is no joint debtor, and a ZIP code gets its zero back", () => {
  const [{ values, contact }] = read("#,Name,Spouse,ZIP\n1,Ann Lee,Bo Lee,2134", DEFAULTS).cases;
  assert.deepEqual([values.caseNumber, values.joint, contact], [null, false, { address: { zip: "02134" } }]);
  assert.deepEqual(valuesIn("Name,Case #\nAnn Lee,26-1\nBo Ray,Pending", "caseNumber"), ["26-1", null]);
});

test("a matter's title names the debtor only when nothing else does, and a mapping decides over both", () => {
  const file = "Case/Matter Name,client_first_name,client_last_name,Who\nLee Ch. 7,Ann,Lee,Bo Ray";
  assert.deepEqual(valuesIn(file, "debtorName"), ["Ann Lee"]);
  assert.deepEqual(valuesIn("Case/Matter Name\nAnn Lee", "debtorName"), ["Ann Lee"]);
  assert.deepEqual(valuesIn(file, "debtorName", { ...DEFAULTS, mapping: '{"debtorName":"who"}' }), [
    "Bo Ray",
  ]);
  assert.throws(() => read(file, { mapping: '{"debtorName":"Whom"}' }), /no column “Whom”/);
  assert.throws(() => read("Who,What\nAnn Lee,7"), /No column holds the debtor's name/);
  assert.deepEqual(read(file).lacking, { chapter: 1, district: 1 });
});
