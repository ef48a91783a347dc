alter table cases add column filing_pending boolean not null default false;

create table filings (
  firm_id uuid not null,
  id uuid not null,
  case_id uuid not null,
  -- No foreign key: the filing stays on record when its packet is replaced.
  packet_doc_id uuid,
  status text not null default 'pending' check (status in ('pending', 'accepted', 'rejected')),
  -- What the gateway knows it by. A filing made by hand has none.
  reference uuid,
  -- Whether the gateway has given its last word on the reference.
  is_answered boolean not null default false,
  requested_by uuid not null,
  requested_by_name text not null,
  requested_at timestamptz(3) not null default clock_timestamp(),
  rounds integer not null default 0,
  -- Set just before the papers go out, so that they go out once.
  sent_at timestamptz(3),
  settled_by text check (settled_by in ('court', 'gateway', 'attorney')),
  settled_at timestamptz(3),
  message text,
  receipt_number text,
  case_number text,
  petition_date date,
  filed_at timestamptz(3),
  primary key (firm_id, id),
  foreign key (firm_id, case_id) references cases on delete cascade
);
create index filings_by_case on filings (firm_id, case_id);
create unique index one_pending_filing on filings (firm_id, case_id) where status = 'pending';
