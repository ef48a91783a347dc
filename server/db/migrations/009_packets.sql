create table packet_templates (
  firm_id uuid not null references firms,
  id uuid not null,
  name text not null,
  chapter smallint,
  debtor_kind text,
  district text,
  trustee text,
  -- Lists; see rules/packets/packetTemplates.js.
  parts json not null,
  checks json not null,
  required_documents json not null,
  version integer not null default 1,
  created_at timestamptz(3) not null default clock_timestamp(),
  updated_at timestamptz(3) not null default clock_timestamp(),
  updated_by_name text not null,
  primary key (firm_id, id)
);

-- The firm's own PDFs, such as local forms.
create table packet_files (
  firm_id uuid not null references firms,
  id uuid not null,
  name text not null,
  storage_path text not null,
  size_bytes bigint not null,
  page_count integer not null,
  fields json not null,
  version integer not null default 1,
  created_at timestamptz(3) not null default clock_timestamp(),
  updated_at timestamptz(3) not null default clock_timestamp(),
  updated_by_name text not null,
  primary key (firm_id, id)
);

-- Each case's latest packet.
create table packets (
  firm_id uuid not null,
  case_id uuid not null,
  document_id uuid not null,
  -- The file that was made. Its document could be given another.
  storage_path text not null,
  template json not null,
  attorney_id uuid,
  is_draft boolean not null,
  has_petition boolean not null,
  basis json not null,
  to_complete json not null,
  primary key (firm_id, case_id),
  unique (firm_id, document_id),
  foreign key (firm_id, case_id) references cases on delete cascade,
  foreign key (firm_id, document_id) references documents on delete cascade
);
