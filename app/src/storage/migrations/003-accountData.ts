export const CREATE_ACCOUNT_DATA = `
    CREATE TABLE outbox (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT,
        id TEXT NOT NULL UNIQUE,
        owner_uid TEXT,
        submission TEXT NOT NULL,
        error_code TEXT
    );
    CREATE TABLE saved_lists (
        owner_uid TEXT NOT NULL,
        id TEXT NOT NULL,
        detail TEXT NOT NULL,
        PRIMARY KEY (owner_uid, id)
    )`;
