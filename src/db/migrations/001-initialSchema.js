function rejectOverlap(triggerName, event) {
  return `
    CREATE TRIGGER ${triggerName} BEFORE ${event} ON schoolYears
    WHEN EXISTS (
      SELECT 1 FROM schoolYears
      WHERE id <> NEW.id AND startDate <= NEW.endDate AND NEW.startDate <= endDate
    )
    BEGIN SELECT RAISE(ABORT, 'schoolYears must not overlap'); END;`;
}

export const INITIAL_SCHEMA = `
  CREATE TABLE students (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    accentIndex INTEGER NOT NULL CHECK (accentIndex >= 0),
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE subjects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    nameKey TEXT NOT NULL UNIQUE,
    isDefault INTEGER NOT NULL CHECK (isDefault IN (0, 1)),
    hidden INTEGER NOT NULL CHECK (hidden IN (0, 1)),
    isCore INTEGER NOT NULL CHECK (isCore IN (0, 1)),
    sortOrder INTEGER NOT NULL,
    accentIndex INTEGER NOT NULL CHECK (accentIndex >= 0),
    iconName TEXT NOT NULL
  ) STRICT;

  CREATE TABLE schoolYears (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    endDate TEXT NOT NULL CHECK (endDate IS date(endDate) AND endDate >= startDate),
    isActive INTEGER NOT NULL CHECK (isActive IN (0, 1))
  ) STRICT;
  CREATE UNIQUE INDEX activeSchoolYear ON schoolYears (isActive) WHERE isActive = 1;
  ${rejectOverlap('rejectOverlappingInsert', 'INSERT')}
  ${rejectOverlap('rejectOverlappingUpdate', 'UPDATE OF startDate, endDate')}

  CREATE TABLE targets (
    id TEXT PRIMARY KEY,
    schoolYearId TEXT NOT NULL UNIQUE REFERENCES schoolYears (id) ON DELETE CASCADE,
    stateCode TEXT NOT NULL,
    daysRequired INTEGER CHECK (daysRequired > 0),
    hoursRequired REAL CHECK (hoursRequired > 0),
    source TEXT NOT NULL CHECK (source IN ('state', 'custom')),
    stateRule TEXT CHECK (stateRule IS NULL OR json_valid(stateRule))
  ) STRICT;

  CREATE TABLE enrollments (
    studentId TEXT NOT NULL REFERENCES students (id) ON DELETE CASCADE,
    schoolYearId TEXT NOT NULL REFERENCES schoolYears (id) ON DELETE CASCADE,
    grade INTEGER CHECK (grade BETWEEN 0 AND 12),
    daysOverride INTEGER CHECK (daysOverride > 0),
    hoursOverride REAL CHECK (hoursOverride > 0),
    PRIMARY KEY (schoolYearId, studentId)
  ) STRICT;

  CREATE TABLE entries (
    creationOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    studentId TEXT NOT NULL REFERENCES students (id) ON DELETE CASCADE,
    subjectId TEXT NOT NULL REFERENCES subjects (id),
    date TEXT NOT NULL CHECK (date IS date(date)),
    hours REAL NOT NULL CHECK (hours BETWEEN 0.25 AND 12 AND hours * 4 = round(hours * 4)),
    notes TEXT NOT NULL CHECK (length(notes) <= 2000),
    isAwayFromHome INTEGER NOT NULL CHECK (isAwayFromHome IN (0, 1)),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX entriesByDate ON entries (date);
  CREATE INDEX entriesByStudent ON entries (studentId, date);
  CREATE INDEX entriesBySubject ON entries (subjectId, date);
  CREATE INDEX entriesByCreatedAt ON entries (createdAt);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    fileUri TEXT NOT NULL UNIQUE,
    thumbnailUri TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    takenAt INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX photosByEntry ON photos (entryId, sortOrder);

  CREATE TABLE absences (
    date TEXT NOT NULL CHECK (date IS date(date)),
    studentId TEXT NOT NULL REFERENCES students (id) ON DELETE CASCADE,
    reason TEXT NOT NULL CHECK (reason IN ('sick', 'holiday')),
    PRIMARY KEY (date, studentId)
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lockEnabled INTEGER NOT NULL DEFAULT 0 CHECK (lockEnabled IN (0, 1)),
    entitlement TEXT NOT NULL DEFAULT 'free' CHECK (entitlement IN ('free', 'lifetime', 'yearly')),
    entitlementExpiresAt INTEGER,
    lifetimeEntryCount INTEGER NOT NULL DEFAULT 0 CHECK (lifetimeEntryCount >= 0),
    parentName TEXT,
    schoolName TEXT,
    lastBackupAt INTEGER
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);
`;
