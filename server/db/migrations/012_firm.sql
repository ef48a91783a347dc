create table processes (
  firm_id uuid not null references firms,
  id uuid not null,
  name text not null,
  -- Null for a process that suits any chapter.
  chapter smallint,
  is_default boolean not null,
  tasks json not null,
  documents json not null,
  version integer not null default 1,
  created_at timestamptz(3) not null default clock_timestamp(),
  updated_at timestamptz(3) not null default clock_timestamp(),
  updated_by_name text not null,
  primary key (firm_id, id)
);
create unique index processes_one_default on processes (firm_id, coalesce(chapter, 0)) where is_default;

-- The import or sync that is adding cases to a firm now; see server/imports/importTurn.js.
create table import_turns (
  firm_id uuid primary key references firms,
  holder uuid not null,
  done integer not null default 0,
  total integer not null,
  expires_at timestamptz not null
);

alter table integrations
  add default_chapter smallint,
  add default_district text,
  -- Set from when a sync is asked for until it has run.
  add sync_asked_at timestamptz(3),
  add sync_tried_at timestamptz(3) not null default now();

-- Which case a partner's matter or contact is. A link outlives its case, so that a sync cannot bring it back.
create table partner_links (
  firm_id uuid not null,
  provider text not null,
  partner_id text not null,
  case_id uuid not null,
  -- What the partner was last told.
  reported jsonb,
  primary key (firm_id, provider, partner_id),
  foreign key (firm_id, provider) references integrations
);

-- Keyed hashes of a deleted case's name and number, for a sync that had not linked it yet.
create table deleted_case_marks (
  firm_id uuid not null references firms,
  case_id uuid not null,
  fingerprint text not null,
  primary key (firm_id, fingerprint, case_id)
);
