create table integrations (
  firm_id uuid not null references firms,
  provider text not null,
  -- Encrypted, and null while the firm is not connected.
  credentials text,
  last_sync_at timestamptz(3),
  last_error text,
  primary key (firm_id, provider)
);
