-- See rules/intake/intakeRequest.js.
create table intakes (
  firm_id uuid not null,
  id uuid not null,
  case_id uuid not null,
  status text not null check (status in ('sent', 'in_progress', 'submitted', 'imported')),
  token_hash text not null,
  sent_at timestamptz(3) not null,
  sent_by_name text not null,
  expires_at timestamptz(3) not null,
  revoked_at timestamptz(3),
  saved_at timestamptz(3),
  submitted_at timestamptz(3),
  imported_at timestamptz(3),
  awaits_import boolean not null,
  finished_sections text[] not null,
  conflicts json not null,
  link_use json not null,
  -- The storage paths of the files that the client sent.
  uploads text[] not null,
  -- Encrypted: the answers now, and as they were last imported.
  sealed_answers text not null,
  primary key (firm_id, id),
  unique (firm_id, case_id),
  foreign key (firm_id, case_id) references cases on delete cascade
);

-- Every link ever made, so that an old one can say whom to ask.
create table intake_links (
  token_hash text primary key,
  firm_id uuid not null,
  intake_id uuid not null,
  foreign key (firm_id, intake_id) references intakes on delete cascade
);
create index intake_links_by_intake on intake_links (firm_id, intake_id);
