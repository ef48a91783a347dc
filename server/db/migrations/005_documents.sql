create table documents (
  firm_id uuid not null,
  id uuid not null,
  case_id uuid not null,
  -- The checklist row that this is a further file of.
  parent_id uuid,
  -- Set on the rows that a case gets by itself; see rules/documents/defaultDocuments.js.
  checklist_key text,
  name text not null,
  type text not null,
  required boolean not null,
  status text not null default 'missing',
  file_name text,
  storage_path text,
  media_type text,
  size_bytes bigint not null default 0,
  page_count integer,
  uploaded_at timestamptz(3),
  version integer not null default 1,
  created_at timestamptz(3) not null default clock_timestamp(),
  updated_at timestamptz(3) not null default clock_timestamp(),
  updated_by_name text not null,
  primary key (firm_id, id),
  unique (firm_id, case_id, checklist_key),
  foreign key (firm_id, case_id) references cases on delete cascade,
  foreign key (firm_id, parent_id) references documents,
  check ((file_name is null) = (storage_path is null))
);
create index documents_by_parent on documents (firm_id, parent_id) where parent_id is not null;
