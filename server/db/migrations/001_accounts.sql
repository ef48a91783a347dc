create table installation (
  only_row boolean primary key default true check (only_row),
  key_fingerprint text not null
);

create table firms (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  invite_code text not null unique,
  created_at timestamptz(3) not null default now()
);

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text not null,
  password_hash text not null,
  firm_id uuid references firms,
  role text check (role in ('attorney', 'staff', 'admin')),
  is_attorney boolean not null default false,
  created_at timestamptz(3) not null default now(),
  check ((firm_id is null) = (role is null))
);
create index users_by_firm on users (firm_id, created_at, id);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null default now(),
  membership_ended boolean not null default false
);
create index sessions_by_user on sessions (user_id);

create table email_codes (
  email text not null,
  purpose text not null check (purpose in ('sign_up', 'sign_in', 'reset')),
  code_hash text not null,
  applicant jsonb,
  tries integer not null default 0,
  expires_at timestamptz not null,
  primary key (email, purpose)
);

-- The layout is rate-limiter-flexible's.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
