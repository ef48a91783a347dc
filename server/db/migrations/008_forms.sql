create table firm_profiles (
  firm_id uuid primary key references firms,
  address jsonb not null,
  phone text
);

create table bar_admissions (
  firm_id uuid not null references firms,
  user_id uuid not null references users on delete cascade,
  bar_number text,
  bar_state text,
  primary key (firm_id, user_id)
);

create table firm_forms (
  id uuid primary key default gen_random_uuid(),
  firm_id uuid not null references firms,
  form_id text not null,
  edition text not null,
  storage_path text not null,
  file_name text not null,
  added_at timestamptz(3) not null default now(),
  unique (firm_id, form_id)
);
