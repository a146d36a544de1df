export const createCurrentAccountTable = `
  CREATE TABLE current_account (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    id TEXT NOT NULL,
    email TEXT NOT NULL,
    status TEXT NOT NULL
  ) STRICT;
`;
