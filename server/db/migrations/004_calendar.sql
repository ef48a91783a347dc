create table events (
  firm_id uuid not null,
  id uuid not null,
  case_id uuid,
  title text not null,
  type text not null,
  -- Set for an all-day event, whose instants are then the bounds of that date.
  date date,
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null check (end_at >= start_at),
  time_zone text,
  location text,
  reminder_min integer,
  outcome text not null,
  from_notice boolean not null,
  needs_review boolean not null,
  -- See rules/calendar/caseEvents.js.
  rule text,
  basis text,
  counted_date date,
  counted_chapter smallint,
  version integer not null default 1,
  created_at timestamptz(3) not null default statement_timestamp(),
  updated_at timestamptz(3) not null default statement_timestamp(),
  updated_by_name text not null,
  primary key (firm_id, id),
  foreign key (firm_id, case_id) references cases on delete cascade
);
create index events_by_start on events (firm_id, start_at, id);
create index events_by_case on events (firm_id, case_id, start_at);
create index events_long on events (firm_id, end_at) where end_at - start_at > interval '24 hours';

create table tasks (
  firm_id uuid not null,
  id uuid not null,
  case_id uuid not null,
  title text not null,
  due_at timestamptz(3),
  done boolean not null,
  template_id text,
  anchor text,
  offset_days integer,
  version integer not null default 1,
  created_at timestamptz(3) not null default clock_timestamp(),
  updated_at timestamptz(3) not null default clock_timestamp(),
  updated_by_name text not null,
  primary key (firm_id, id),
  foreign key (firm_id, case_id) references cases on delete cascade
);
create index tasks_by_case on tasks (firm_id, case_id, created_at, id);
create index tasks_oldest on tasks (firm_id, created_at, id);
