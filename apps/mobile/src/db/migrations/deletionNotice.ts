export const createDeletionNoticeTable = `
  -- Has a row from an account's erasure until the next sign-in.
  CREATE TABLE deletion_notice (singleton INTEGER PRIMARY KEY CHECK (singleton = 1)) STRICT;
`;
