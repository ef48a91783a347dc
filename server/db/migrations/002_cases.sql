-- Devices tell the newer of two copies by updated_at, so it rises even within one millisecond.
create function next_instant(previous timestamptz) returns timestamptz
language sql as $$ select greatest(clock_timestamp(), previous + interval '1 millisecond') $$;

create table cases (
  firm_id uuid not null references firms,
  id uuid not null,
  chapter smallint not null check (chapter in (7, 11, 13)),
  chapter_11_kind text,
  debtor_kind text not null,
  debtor_name text not null,
  joint boolean not null,
  joint_debtor_name text,
  district text not null,
  trustee text,
  case_number text,
  status text not null,
  status_before_close text,
  filed_by_hand boolean not null default false,
  petition_date date,
  first_341_date date,
  workflow_step smallint not null default 0,
  missing_documents integer not null default 0,
  version integer not null default 1,
  created_at timestamptz(3) not null default clock_timestamp(),
  updated_at timestamptz(3) not null default clock_timestamp(),
  updated_by_name text not null,
  primary key (firm_id, id)
);
create index cases_newest on cases (firm_id, created_at, id);
create index cases_by_status on cases (firm_id, status, created_at, id);
create index cases_by_chapter on cases (firm_id, chapter, created_at, id);
create index cases_by_trustee on cases (firm_id, district, trustee) where trustee is not null;

-- The search index; see rules/cases/caseSearch.js.
create table case_words (
  firm_id uuid not null,
  word text collate "C" not null,
  case_id uuid not null,
  names text collate "C",
  primary key (firm_id, word, case_id) include (names)
);

-- Keeps a create that is repeated late from bringing a deleted case back.
create table deleted_cases (
  firm_id uuid not null references firms,
  id uuid not null,
  primary key (firm_id, id)
);

create table case_opens (
  firm_id uuid not null,
  case_id uuid not null,
  user_id uuid not null references users on delete cascade,
  opened_at timestamptz(3) not null,
  primary key (firm_id, case_id, user_id),
  foreign key (firm_id, case_id) references cases on delete cascade
);
create index case_opens_newest on case_opens (firm_id, user_id, opened_at, case_id);

create table notes (
  firm_id uuid not null,
  id uuid not null,
  case_id uuid not null,
  date date not null,
  text text not null,
  author_id uuid not null references users,
  author_name text not null,
  version integer not null default 1,
  created_at timestamptz(3) not null default clock_timestamp(),
  updated_at timestamptz(3) not null default clock_timestamp(),
  updated_by_name text not null,
  primary key (firm_id, id),
  foreign key (firm_id, case_id) references cases on delete cascade
);
create index notes_oldest on notes (firm_id, created_at, id);
create index notes_by_case on notes (firm_id, case_id, created_at, id);

create table history (
  firm_id uuid not null,
  case_id uuid,
  id bigint generated always as identity primary key,
  kind text not null,
  record_id text not null,
  action text not null,
  title text,
  changes json not null,
  author_id uuid,
  author_name text not null,
  created_at timestamptz(3) not null default clock_timestamp(),
  foreign key (firm_id, case_id) references cases on delete cascade
);
create index history_by_case on history (firm_id, case_id, id);

create table idempotency_keys (
  firm_id uuid,
  user_id uuid not null,
  key text not null,
  fingerprint text not null,
  answer text,
  case_id uuid,
  created_at timestamptz not null default now(),
  primary key (user_id, key),
  foreign key (firm_id, case_id) references cases on delete cascade
);
create index idempotency_keys_by_case on idempotency_keys (firm_id, case_id);
