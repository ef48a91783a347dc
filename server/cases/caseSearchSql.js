import sql from "sql-template-tag";
import { caseIndexWords, isNumberWord, SEARCHED_FIELDS } from "../../rules/cases/caseSearch.js";
import { caseColumns } from "./caseSql.js";

// Keeps a row within what a B-tree can hold. Longer names are left out, and so pass the scan's first sieve.
const LONGEST_NAMES = 600;

const isNameWord = (word) => !isNumberWord(word);

/** A case's index `words`, and the `names` that are stored beside each of them. */
export function indexEntry(record) {
  const words = record ? caseIndexWords(record) : [];
  const names = ` ${words.filter(isNameWord).join(" ")}`;
  return { words, names: names.length > LONGEST_NAMES ? null : names };
}

/** Brings the search index in line with a case that was created (no `before`), saved or deleted (no `after`). */
export async function indexCase(db, { firmId }, before, after) {
  if (SEARCHED_FIELDS.every((name) => before?.[name] === after?.[name])) return;
  const { id } = after ?? before;
  const { words, names } = indexEntry(after);
  if (before) {
    await db.run(sql`
      delete from case_words
      where firm_id = ${firmId} and word = any(${caseIndexWords(before)}) and case_id = ${id}`);
  }
  await db.run(sql`
    insert into case_words (firm_id, word, case_id, names)
    select ${firmId}, unnest(${words}::text[]), ${id}, ${names}`);
}

/**
 * Cases with an index word that starts with a reading's first term, in index order, so that the scan stops at
 * `count`. A case can come once for each of its words, and may fail a reading's further number terms.
 */
export function scanIndex(db, actor, readings, { filters, after: [word, id], count }) {
  const wanted = readings.map(([first, ...others]) => ({
    first,
    names: others.filter(isNameWord).map((term) => `% ${term}%`),
  }));
  return db.rows(sql`
    select found.* from json_to_recordset(${JSON.stringify(wanted)}) as reading (first text, names text[]),
    lateral (
      select word, ${caseColumns(actor)}
      from case_words join cases on cases.firm_id = case_words.firm_id and cases.id = case_id
      where case_words.firm_id = ${actor.firmId}
        and word >= greatest(reading.first collate "C", ${word}) and word < reading.first || chr(1114111)
        and (word > ${word} or case_id > ${id}) and (case_words.names like all (reading.names)) is not false
        ${filters}
      order by word, case_id limit ${count}) found
    order by word, id limit ${count}`);
}
