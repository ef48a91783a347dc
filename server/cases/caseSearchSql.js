import sql from "sql-template-tag";
import { caseIndexWords, isNumberWord } from "../../rules/cases/caseSearch.js";
import { caseColumns } from "./caseSql.js";

// Keeps a row within what a B-tree can hold. No real pair of names comes near it.
const LONGEST_NAMES = 600;

const wordsOf = (record) => (record ? caseIndexWords(record) : []);
const isNameWord = (word) => !isNumberWord(word);

/** Brings the search index in line with a case that was created (no `before`), saved or deleted (no `after`). */
export async function indexCase(db, { firmId }, before, after) {
  const { id } = after ?? before;
  const [oldWords, words] = [wordsOf(before), wordsOf(after)];
  if (oldWords.join() === words.join()) return;
  if (before)
    await db.rows(
      sql`delete from case_words where firm_id = ${firmId} and word = any(${oldWords}) and case_id = ${id}`,
    );
  const names = ` ${words.filter(isNameWord).join(" ")}`.slice(0, LONGEST_NAMES);
  await db.rows(sql`
    insert into case_words (firm_id, word, case_id, names) select ${firmId}, unnest(${words}::text[]), ${id}, ${names}`);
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
        and (word > ${word} or case_id > ${id}) and case_words.names like all (reading.names) ${filters}
      order by word, case_id limit ${count}) found
    order by word, id limit ${count}`);
}
