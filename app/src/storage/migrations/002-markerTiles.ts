export const CREATE_MARKER_TILES = `
    CREATE TABLE marker_tiles (
        x INTEGER NOT NULL,
        y INTEGER NOT NULL,
        hash TEXT NOT NULL,
        base64 TEXT NOT NULL,
        PRIMARY KEY (x, y)
    )`;
