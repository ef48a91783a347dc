import fs from "node:fs/promises";
import { PDFDocument } from "@cantoo/pdf-lib";
import { caseTitle } from "../../../rules/cases/caseTitle.js";
import { districtById } from "../../../rules/districts.js";
import { isAbsent, isForReview, reviewPages } from "../../../rules/packets/packetParts.js";
import { listInWords } from "../../../rules/text.js";
import { appendFilledForm } from "../../forms/fillForm.js";
import { embedFonts, missingLetters } from "../../pdf/fonts.js";
import { expenseSection, incomeSection, operationsSection } from "../review/budgetSections.js";
import { matrixSection, securedSection, unsecuredSection } from "../review/creditorSections.js";
import { debtorSection } from "../review/debtorSection.js";
import { propertySection, summarySection } from "../review/propertySections.js";
import { appendUpload } from "./appendUpload.js";
import { runningLines, section } from "./blocks.js";
import { addBookmarks } from "./bookmarks.js";
import { cover } from "./cover.js";
import { appendFirmForm } from "./firmForm.js";
import { createTypesetter, inks } from "./typesetter.js";
import { upright } from "./upright.js";

const DRAFT_MARK_WIDTH = 136;

const sections = {
  debtor: debtorSection,
  summary: summarySection,
  property: propertySection,
  secured: securedSection,
  unsecured: unsecuredSection,
  income: incomeSection,
  expenses: expenseSection,
  operations: operationsSection,
  matrix: matrixSection,
};

/** Someone's file, not our code, is at fault. The message is fit to show. */
export class UnusableFile extends Error {}

export const blaming = (title) => () => {
  throw new UnusableFile(`“${title}” cannot be read. Print it to a new PDF, upload that, and try again.`);
};

/** Typeset pages never bear the name of the form that they stand in for. */
function titleOf(part) {
  if (isForReview(part)) return reviewPages[part.section].title;
  return part.label ? `${part.title} (${part.label})` : part.title;
}

/** By a part's source (see planPacket). Each adds its pages, and returns what is still to complete on them. */
const appenders = {
  async uploaded({ pdf }, { title, uploads }) {
    const toComplete = new Set();
    for (const upload of uploads) {
      const { hasLostAnswers } = await appendUpload(pdf, upload).catch(blaming(title));
      if (hasLostAnswers)
        toComplete.add(`${title}: some answers do not show. Print it to a new PDF, and upload that.`);
    }
    return [...toComplete];
  },
  filled: async ({ pdf, fonts }, { id, place }, facts) =>
    (await appendFilledForm(pdf, fonts, id, await fs.readFile(place), facts)).toComplete,
  firm: ({ pdf, fonts }, part, facts) =>
    fs
      .readFile(part.place)
      .then((bytes) => appendFirmForm(pdf, fonts, part, bytes, facts))
      .catch(blaming(part.title)),
  typeset({ setter }, part, { workflow }) {
    section(setter, { title: titleOf(part), ...sections[part.section](workflow) });
    return [];
  },
};

function inContents(part) {
  const remark =
    (isAbsent(part) && "To be added") ||
    (part.isApart && "Filed separately") ||
    (isForReview(part) && part.label && `For ${part.label}`);
  return { title: titleOf(part), remark, isAbsent: isAbsent(part) };
}

function markAsDraft(setter, pages) {
  const mark = setter.measure([["warning", "Draft · not for filing"]], DRAFT_MARK_WIDTH);
  for (const page of pages) {
    upright(page, page.getCropBox(), ({ y, height }) => {
      const label = { page, x: -DRAFT_MARK_WIDTH / 2, top: y + height - 16 };
      setter.band(mark.height, inks.paper, { ...label, width: DRAFT_MARK_WIDTH });
      setter.draw(mark, { ...label, align: "center" });
    });
  }
}

/** One PDF of `parts`, with bookmarks and optionally a cover (`front`): `{ bytes, pageCount, toComplete }`. */
export async function assemble({ title, parts, facts, front, footer, isDraft }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const fonts = await embedFonts(pdf);
  const setter = createTypesetter(pdf, fonts);
  const numberContents = front && cover(setter, { ...front, contents: parts.map(inContents) }, facts);
  const marks = front ? [{ title: "Cover and contents", page: 1 }] : [];
  const gaps = [];
  for (const part of parts.filter((each) => !isAbsent(each) && !each.isApart)) {
    marks.push({ part, title: titleOf(part), page: pdf.getPageCount() + 1 });
    gaps.push(await appenders[part.source]({ pdf, fonts, setter }, part, facts));
  }

  numberContents?.(parts.map((part) => marks.find((mark) => mark.part === part)?.page));
  if (setter.pages.length) {
    const { caseRecord } = facts.workflow;
    const aboveRight = `Chapter ${caseRecord.chapter} · ${districtById(caseRecord.district).shortName}`;
    runningLines(setter, pdf.getPages(), { above: caseTitle(caseRecord), aboveRight, below: footer });
  }
  if (isDraft) markAsDraft(setter, pdf.getPages());
  const lacking = missingLetters(setter.words());
  if (lacking.length) gaps.push([`Letters that cannot be printed: ${listInWords(lacking)}.`]);

  addBookmarks(pdf, marks);
  pdf.setTitle(title);
  pdf.setProducer("Quittance");
  pdf.setLanguage("en-US");
  const bytes = await pdf.save({ objectsPerTick: Infinity, updateFieldAppearances: false });
  return { bytes, pageCount: pdf.getPageCount(), toComplete: [...new Set(gaps.flat())] };
}
