-- Payloads are json, not jsonb, because rows keep the order in which they were added.
create table workflow_sections (
  firm_id uuid not null,
  case_id uuid not null,
  section text not null check (section in ('debtor', 'assets', 'debts', 'income', 'expenses')),
  payload json not null,
  reviewed boolean not null,
  -- Both by person: the encrypted number, and how many times one was entered.
  sealed_ssns jsonb not null,
  ssn_entries jsonb not null,
  version integer not null default 1,
  created_at timestamptz(3) not null default clock_timestamp(),
  updated_at timestamptz(3) not null default clock_timestamp(),
  updated_by_name text not null,
  primary key (firm_id, case_id, section),
  foreign key (firm_id, case_id) references cases on delete cascade
);

create table debts (
  firm_id uuid not null,
  id uuid not null,
  case_id uuid not null,
  creditor_name text not null,
  amount_cents bigint not null check (amount_cents >= 0),
  secured boolean not null,
  source text not null check (source in ('manual', 'credit', 'intake')),
  -- The other fields in rules/debts/debtFields.js, without the empty ones.
  details json not null,
  version integer not null default 1,
  created_at timestamptz(3) not null default clock_timestamp(),
  updated_at timestamptz(3) not null default clock_timestamp(),
  updated_by_name text not null,
  primary key (firm_id, id),
  foreign key (firm_id, case_id) references cases on delete cascade
);
create index debts_by_case on debts (firm_id, case_id, created_at, id);
create index debts_with_address on debts (firm_id, updated_at) where details -> 'address' ->> 'street' is not null;
