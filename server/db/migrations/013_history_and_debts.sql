-- `{ from, to }`, when the save made the case's status move by itself.
alter table history add status_move json;

-- See rules/history/keptChanges.js.
update history set changes = regexp_replace(changes::text, '"•••-••-[0-9]{4} #[0-9]+"', '"changed"', 'g')::json
where kind = 'section' and changes::text like '%"•••-••-%';

-- Kept by server/debts/debtStore.js, so that a new debt meets the limit without the others being counted.
alter table cases add debt_count integer not null default 0;

update cases set debt_count = counted.count
from (select firm_id, case_id, count(*) from debts group by firm_id, case_id) counted
where cases.firm_id = counted.firm_id and cases.id = counted.case_id;

create index debts_oldest on debts (firm_id, created_at, id);
