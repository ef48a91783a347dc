import { caseKind } from "../../../rules/cases/caseKind.js";
import { caseTitle } from "../../../rules/cases/caseTitle.js";
import { formatDate } from "../../../rules/dates.js";
import { districtById } from "../../../rules/districts.js";
import { displayValue } from "../../../rules/fields/valueKinds.js";
import { table } from "./blocks.js";
import { inks, LEFT, WIDTH } from "./typesetter.js";

const FACT_STOPS = [12, 108, 214, 330, WIDTH];
const PAGE_COLUMN = { title: "Page", width: 34, align: "right" };

const fact = (label, value) => [
  ["caption", label],
  ["body", value],
];

function caseFacts({ chapter, chapter11Kind, caseNumber, trustee }, firm, today) {
  const kind = chapter11Kind !== "ordinary" && displayValue(caseKind.fields.chapter11Kind, chapter11Kind);
  return [
    fact("Chapter", kind ? `${chapter}, ${kind}` : String(chapter)),
    fact("Case number", caseNumber ?? "Not yet assigned"),
    fact("Trustee", trustee ?? "Not yet appointed"),
    [...fact("Prepared by", firm.name), ["note", formatDate(today)]],
  ];
}

/** Sets a cover that lists `contents` (`{ title, remark }`). Returns `number(pages)`, for when their pages are known. */
export function cover(setter, { kind, notice, contents }, { workflow: { caseRecord }, firm, today }) {
  setter.newPage();
  setter.band(14, inks.deep, { x: 0, width: WIDTH + 2 * LEFT, top: setter.page.getHeight() });
  setter.write(fact("United States Bankruptcy Court", districtById(caseRecord.district).name), 26);
  setter.write([["display", caseTitle(caseRecord)]], 2);
  setter.write([["lead", kind]], 20);

  const facts = caseFacts(caseRecord, firm, today).map((cell, place) =>
    setter.measure(cell, FACT_STOPS[place + 1] - FACT_STOPS[place] - 10),
  );
  const height = Math.max(...facts.map((block) => block.height)) + 24;
  setter.band(height, inks.tint);
  facts.forEach((block, place) => setter.draw(block, { x: LEFT + FACT_STOPS[place], top: setter.y - 12 }));
  setter.y -= height + 10;
  setter.write([["note", notice]], 18);

  const places = table(setter, {
    columns: [{ title: "Contents" }, { width: 110 }, PAGE_COLUMN],
    rows: contents.map(({ title, remark, isAbsent }) => [
      [[isAbsent ? "label" : "body", title]],
      [["label", remark]],
    ]),
    padding: 3.5,
  });
  return (pages) =>
    places.forEach((where, place) => {
      const block = setter.measure([["strong", pages[place] && String(pages[place])]], WIDTH);
      setter.draw(block, { ...where, align: "right" });
    });
}
