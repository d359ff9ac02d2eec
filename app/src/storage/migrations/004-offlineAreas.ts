export const CREATE_OFFLINE_AREAS = `
    CREATE TABLE offline_areas (id TEXT PRIMARY KEY, area_json TEXT NOT NULL);

    -- Areas deleted on this phone that the server still has.
    CREATE TABLE offline_area_deletions (id TEXT PRIMARY KEY, owner_id TEXT NOT NULL);

    -- Places, routes and park outlines, each stored once however many areas hold it.
    CREATE TABLE offline_records (
        kind TEXT NOT NULL CHECK (kind IN ('place', 'route', 'park')),
        id INTEGER NOT NULL,
        type TEXT NOT NULL,
        lat REAL NOT NULL,
        lon REAL NOT NULL,
        true_attributes INTEGER NOT NULL,
        false_attributes INTEGER NOT NULL,
        search_name TEXT NOT NULL,
        -- The extent of a line or an outline. Null for a place.
        west REAL,
        south REAL,
        east REAL,
        north REAL,
        -- Null when the details are small enough to serve as the summary.
        summary_json TEXT,
        detail_json TEXT NOT NULL,
        PRIMARY KEY (kind, id)
    );
    -- Covers every filter and sort key, so a search reads the JSON of its result rows only.
    CREATE INDEX offline_records_search_index
        ON offline_records (kind, lat, lon, type, true_attributes, false_attributes, search_name, id);

    CREATE TABLE offline_area_records (
        kind TEXT NOT NULL,
        id INTEGER NOT NULL,
        area_id TEXT NOT NULL REFERENCES offline_areas ON DELETE CASCADE,
        PRIMARY KEY (kind, id, area_id)
    ) WITHOUT ROWID
`;
