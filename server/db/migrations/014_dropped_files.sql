-- Files and folders whose rows are gone, until they are off the disk too.
create table dropped_files (
  storage_path text primary key
);
