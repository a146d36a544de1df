export const createRideTables = `
  CREATE TABLE profiles (id TEXT PRIMARY KEY, data TEXT NOT NULL) STRICT;
`;
