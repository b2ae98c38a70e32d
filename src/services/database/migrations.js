// Entry N takes a database from version N to N + 1. A released entry never changes: add another.
// Instants are epoch milliseconds, and days are YYYY-MM-DD.
export const MIGRATIONS = [
  `
  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    batteryChemistry TEXT NOT NULL,
    nominalVoltage REAL,
    capacityAh REAL,
    isActive INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX oneActiveDevice ON devices (isActive) WHERE isActive;

  CREATE TABLE batteryEvents (
    id TEXT PRIMARY KEY,
    deviceId TEXT NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    day TEXT NOT NULL,
    kind TEXT NOT NULL,
    note TEXT NOT NULL DEFAULT '',
    restingVoltage REAL,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX batteryEventsByDevice ON batteryEvents (deviceId, day);

  CREATE TABLE serviceRecords (
    id TEXT PRIMARY KEY,
    deviceId TEXT NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    day TEXT NOT NULL,
    category TEXT NOT NULL,
    provider TEXT,
    cost REAL,
    note TEXT NOT NULL DEFAULT '',
    nextDueDay TEXT,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX serviceRecordsByDevice ON serviceRecords (deviceId, day);

  CREATE TABLE monitorLinks (
    id TEXT PRIMARY KEY,
    deviceId TEXT NOT NULL UNIQUE REFERENCES devices (id) ON DELETE CASCADE,
    bleAddress TEXT NOT NULL,
    name TEXT NOT NULL,
    productId INTEGER,
    lastSeenAt INTEGER
  );

  CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL
  );

  CREATE TABLE trips (
    serial INTEGER PRIMARY KEY, -- Stands for the id in the two large tables, at a fraction of its size.
    id TEXT NOT NULL UNIQUE,
    deviceId TEXT REFERENCES devices (id) ON DELETE SET NULL,
    folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'importing', 'saved')),
    isDemo INTEGER NOT NULL DEFAULT 0,
    title TEXT NOT NULL DEFAULT '',
    notes TEXT NOT NULL DEFAULT '',
    startedAt INTEGER, -- Null only for an imported route with no times.
    endedAt INTEGER,
    utcOffsetMin INTEGER NOT NULL DEFAULT 0,
    day TEXT GENERATED ALWAYS AS (date(startedAt / 1000 + utcOffsetMin * 60, 'unixepoch')) STORED,
    segments INTEGER NOT NULL DEFAULT 0,
    distanceM REAL NOT NULL DEFAULT 0,
    elapsedSec INTEGER,
    movingSec INTEGER,
    maxSpeedMps REAL,
    ascentM REAL,
    descentM REAL,
    maxGradePct REAL,
    consumedAh REAL,
    energyWh REAL,
    consumptionPartial INTEGER NOT NULL DEFAULT 0,
    peakWatts REAL,
    minVolts REAL,
    maxMidpointDevPct REAL,
    outline TEXT NOT NULL DEFAULT ''
  );
  CREATE UNIQUE INDEX oneOpenTrip ON trips (state IN ('recording', 'paused'))
    WHERE state IN ('recording', 'paused');
  CREATE INDEX tripsByStart ON trips (startedAt);
  CREATE INDEX tripsByDay ON trips (day, startedAt);
  CREATE INDEX tripsByDevice ON trips (deviceId, day, startedAt);
  CREATE INDEX tripsByFolder ON trips (folderId);

  CREATE TABLE tripSketches (
    tripId TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
    runs TEXT NOT NULL,
    series TEXT NOT NULL
  );

  CREATE TABLE trackPoints (
    tripSerial INTEGER NOT NULL REFERENCES trips (serial) ON DELETE CASCADE,
    ordinal INTEGER NOT NULL,
    t INTEGER,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    accuracyM REAL,
    speedMps REAL,
    gradePct REAL,
    segment INTEGER NOT NULL,
    PRIMARY KEY (tripSerial, ordinal)
  ) WITHOUT ROWID;

  CREATE TABLE powerSamples (
    tripSerial INTEGER NOT NULL REFERENCES trips (serial) ON DELETE CASCADE,
    ordinal INTEGER NOT NULL,
    t INTEGER NOT NULL,
    volts REAL,
    amps REAL,
    watts REAL,
    consumedAh REAL,
    midpointDevPct REAL,
    PRIMARY KEY (tripSerial, ordinal)
  ) WITHOUT ROWID;

  CREATE TABLE observations (
    id TEXT PRIMARY KEY,
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    t INTEGER,
    lat REAL, -- Null when it was noted before the first fix.
    lon REAL,
    category TEXT NOT NULL,
    text TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX observationsByTrip ON observations (tripId, t);

  CREATE TABLE recorderParts (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    deviceId TEXT REFERENCES devices (id) ON DELETE CASCADE, -- Null is the Unassigned trips.
    fromDay TEXT NOT NULL,
    toDay TEXT NOT NULL,
    sections TEXT NOT NULL,
    hasCoordinates INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE musicTracks (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    title TEXT NOT NULL,
    durationSec REAL NOT NULL,
    ordinal INTEGER NOT NULL
  );
  `,
  `
  CREATE TABLE journal (
    ordinal INTEGER PRIMARY KEY,
    eventCount INTEGER NOT NULL,
    t INTEGER NOT NULL,
    events TEXT NOT NULL
  );

  CREATE TABLE checkpoints (
    ordinal INTEGER PRIMARY KEY, -- Of the first event that it does not hold.
    t INTEGER NOT NULL,
    version TEXT NOT NULL,
    checksum INTEGER NOT NULL,
    json TEXT NOT NULL
  );
  -- An open trip is carried over from its rows and from this.
  INSERT INTO checkpoints SELECT 0, 0, '1', 0, json_group_object(name, json) FROM recorderParts HAVING count(*) > 0;
  DROP TABLE recorderParts;

  CREATE TABLE keptReadings (
    ordinal INTEGER PRIMARY KEY,
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    events TEXT NOT NULL
  );
  CREATE INDEX keptReadingsByTrip ON keptReadings (tripId);

  ALTER TABLE devices ADD COLUMN topSpeedMps REAL;
  ALTER TABLE devices ADD COLUMN isPhoneMounted INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE devices ADD COLUMN make TEXT;
  ALTER TABLE devices ADD COLUMN model TEXT;
  ALTER TABLE devices ADD COLUMN serial TEXT;

  -- Until now a later record in the category settled a due date, if it was near that date or set one of its own.
  ALTER TABLE serviceRecords ADD COLUMN isDueSettled INTEGER NOT NULL DEFAULT 0;
  UPDATE serviceRecords AS due SET isDueSettled = 1 WHERE nextDueDay IS NOT NULL AND EXISTS (
    SELECT 1 FROM serviceRecords AS later
    WHERE later.deviceId = due.deviceId AND later.category = due.category AND later.day > due.day
      AND (later.nextDueDay IS NOT NULL OR later.day >= date(due.nextDueDay, '-30 days'))
  );

  ALTER TABLE observations ADD COLUMN isApproximate INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE observations ADD COLUMN isLeftOut INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE trips ADD COLUMN correction TEXT; -- JSON: what the rider left out, and the figures as saved.
  ALTER TABLE trips ADD COLUMN pauses TEXT; -- JSON [{ fromT, toT }]. Null where they are not known.
  ALTER TABLE trips ADD COLUMN monitorDeviceId TEXT; -- Whose monitor was heard. No reference: it outlives that device.
  ALTER TABLE trips ADD COLUMN startSocPct REAL;
  ALTER TABLE trips ADD COLUMN endSocPct REAL;
  ALTER TABLE trips ADD COLUMN heardShare REAL;
  ALTER TABLE trips ADD COLUMN loadMidpointDevPct REAL;
  ALTER TABLE trips ADD COLUMN sagMohm REAL;

  ALTER TABLE trackPoints ADD COLUMN levelM REAL;
  ALTER TABLE trackPoints ADD COLUMN heightSource TEXT;
  ALTER TABLE trackPoints ADD COLUMN heightErrorM REAL;
  ALTER TABLE powerSamples ADD COLUMN socPct REAL;
  ALTER TABLE monitorLinks ADD COLUMN lowLevelsSounded INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD COLUMN hasRideTables INTEGER NOT NULL DEFAULT 1;

  -- The memory of places, which is derived from saved trips: see docs/dev/places.md.
  CREATE TABLE ways (
    id INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    trips REAL NOT NULL, -- The mean of its visits.
    corners TEXT NOT NULL,
    visits TEXT NOT NULL,
    bands TEXT NOT NULL,
    passes TEXT NOT NULL
  );
  CREATE INDEX waysByPosition ON ways (lat, lon);
  CREATE INDEX waysByTrips ON ways (trips);

  CREATE TABLE hills (
    id INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    json TEXT NOT NULL
  );
  CREATE INDEX hillsByPosition ON hills (lat, lon);

  -- A saved trip with no row here is yet to be learned, and a row with no trip is yet to be forgotten.
  CREATE TABLE tripWays (
    id INTEGER PRIMARY KEY,
    tripId TEXT UNIQUE REFERENCES tripSketches (tripId) ON DELETE SET NULL,
    spans TEXT NOT NULL
  );
  CREATE TRIGGER relearnCorrectedTrip AFTER UPDATE ON tripSketches BEGIN
    UPDATE tripWays SET tripId = NULL WHERE tripId = old.tripId;
  END;

  CREATE INDEX observationsByPosition ON observations (lat, lon);

  CREATE TABLE placeMarks (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    category TEXT, -- Null for a slope, which runs from its foot to its top.
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    topLat REAL,
    topLon REAL,
    markedAt INTEGER NOT NULL
  );
  `,
];
