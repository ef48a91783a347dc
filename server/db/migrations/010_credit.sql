create table credit_reports (
  firm_id uuid not null,
  id uuid not null,
  case_id uuid not null,
  status text not null check (status in ('requested', 'ready', 'failed')),
  source text not null check (source in ('bureau', 'upload')),
  -- The names of the debtors who consented.
  consent_from json not null,
  requested_by_name text not null,
  requested_at timestamptz(3) not null default clock_timestamp(),
  -- Encrypted names, SSNs and addresses, kept only while the bureau is being asked.
  sealed_parties text,
  rounds integer not null default 0,
  -- Set just before the order goes out, so that it goes out once.
  sent_at timestamptz(3),
  order_id text,
  message text,
  warnings json not null default '[]',
  tradelines json not null default '[]',
  primary key (firm_id, id),
  foreign key (firm_id, case_id) references cases on delete cascade
);
create index credit_reports_by_case on credit_reports (firm_id, case_id, requested_at);
