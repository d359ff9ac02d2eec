export const CREATE_MARKER_TILES = `
    CREATE TABLE marker_tiles (
        x INTEGER NOT NULL,
        y INTEGER NOT NULL,
        hash TEXT NOT NULL,
        bytes BLOB NOT NULL,
        PRIMARY KEY (x, y)
    )`;
