const SCHEMA_1 = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  units TEXT NOT NULL CHECK (units IN ('celsius', 'fahrenheit')),
  locationMode TEXT NOT NULL CHECK (locationMode IN ('device', 'manual')),
  placeName TEXT,
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lon REAL CHECK (lon BETWEEN -180 AND 180),
  distanceKm REAL CHECK (distanceKm >= 0),
  putOutTime TEXT NOT NULL CHECK (putOutTime GLOB '[0-2][0-9]:[0-5][0-9]'),
  bringInTime TEXT NOT NULL CHECK (bringInTime GLOB '[0-2][0-9]:[0-5][0-9]'),
  frostAlerts INTEGER NOT NULL CHECK (frostAlerts IN (0, 1)),
  heatAlerts INTEGER NOT NULL CHECK (heatAlerts IN (0, 1)),
  reminders INTEGER NOT NULL CHECK (reminders IN (0, 1)),
  isPro INTEGER NOT NULL CHECK (isPro IN (0, 1)),
  purchaseRef TEXT,
  CHECK (putOutTime < bringInTime AND bringInTime < '24:00'),
  CHECK ((placeName IS NULL) = (lat IS NULL) AND (lat IS NULL) = (lon IS NULL))
) STRICT;

CREATE TABLE plants (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  illustration TEXT NOT NULL,
  lightTolerance TEXT NOT NULL CHECK (lightTolerance IN ('low', 'medium', 'high')),
  origin TEXT NOT NULL
    CHECK (origin IN ('growLight', 'windowsill', 'greenhouse', 'shipped', 'outdoors')),
  frostSensitivity TEXT NOT NULL CHECK (frostSensitivity IN ('tender', 'halfHardy', 'hardy')),
  moveType TEXT NOT NULL CHECK (moveType IN ('setOut', 'bringIn', 'newArrival', 'windowChange')),
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  currentDay INTEGER NOT NULL CHECK (currentDay BETWEEN 1 AND pathLength),
  pathLength INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('active', 'paused', 'complete')),
  toleranceOffset INTEGER NOT NULL CHECK (toleranceOffset BETWEEN -2 AND 2),
  heldDayCount INTEGER NOT NULL CHECK (heldDayCount BETWEEN 0 AND 2),
  healthyLogCount INTEGER NOT NULL CHECK (healthyLogCount BETWEEN 0 AND 2),
  recoveryCapMinutes INTEGER CHECK (recoveryCapMinutes >= 0),
  isColdDamaged INTEGER NOT NULL CHECK (isColdDamaged = (coldDamageDate IS NOT NULL)),
  coldDamageDate TEXT,
  openDate TEXT NOT NULL CHECK (openDate IS date(openDate)),
  unmarkedDate TEXT,
  completedDate TEXT CHECK ((completedDate IS NOT NULL) = (status = 'complete')),
  aftercareEndDate TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE forecast_days (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  latitude REAL NOT NULL,
  longitude REAL NOT NULL,
  highC REAL NOT NULL,
  lowC REAL NOT NULL CHECK (lowC <= highC),
  maxWindKmh REAL NOT NULL CHECK (maxWindKmh >= 0),
  cloudPct REAL NOT NULL CHECK (cloudPct BETWEEN 0 AND 100),
  uvIndexMax REAL NOT NULL CHECK (uvIndexMax >= 0),
  sunshineSec REAL NOT NULL CHECK (sunshineSec >= 0),
  source TEXT NOT NULL CHECK (source IN ('typical', 'forecast')),
  fetchedAt INTEGER NOT NULL,
  isCached INTEGER NOT NULL CHECK (isCached IN (0, 1))
) STRICT;
CREATE INDEX forecast_days_cached ON forecast_days (date) WHERE isCached = 1;

CREATE TABLE weather_entries (
  date TEXT NOT NULL,
  latitude REAL NOT NULL,
  longitude REAL NOT NULL,
  highC REAL NOT NULL CHECK (highC <= 60),
  lowC REAL NOT NULL CHECK (lowC BETWEEN -60 AND highC),
  maxWindKmh REAL NOT NULL CHECK (maxWindKmh >= 0),
  cloudPct REAL NOT NULL CHECK (cloudPct BETWEEN 0 AND 100),
  uvIndexMax REAL NOT NULL CHECK (uvIndexMax >= 0),
  sunshineSec REAL NOT NULL CHECK (sunshineSec >= 0),
  isStorm INTEGER NOT NULL CHECK (isStorm IN (0, 1)),
  isLowConfirmed INTEGER NOT NULL CHECK (isLowConfirmed IN (0, 1)),
  isHighConfirmed INTEGER NOT NULL CHECK (isHighConfirmed IN (0, 1)),
  enteredAt INTEGER NOT NULL,
  PRIMARY KEY (latitude, longitude, date)
) STRICT;

CREATE TABLE daily_moves (
  id TEXT PRIMARY KEY,
  plantId TEXT NOT NULL REFERENCES plants (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  pathDay INTEGER NOT NULL CHECK (pathDay >= 1),
  minutesOutside INTEGER NOT NULL CHECK (minutesOutside >= 0),
  exposure TEXT NOT NULL CHECK (exposure IN ('sun', 'partial', 'shade', 'indoors')),
  bringInTonight INTEGER NOT NULL CHECK (bringInTonight IN (0, 1)),
  paused INTEGER NOT NULL CHECK (paused IN (0, 1)),
  reason TEXT NOT NULL CHECK (json_valid(reason) AND length(reason) <= 120),
  forecastId TEXT REFERENCES forecast_days (id),
  outcome TEXT NOT NULL CHECK (outcome IN ('pending', 'done', 'skipped')),
  hasStressLog INTEGER NOT NULL CHECK (hasStressLog IN (0, 1)),
  timerStartedAt INTEGER,
  UNIQUE (plantId, date)
) STRICT;
CREATE INDEX daily_moves_forecast ON daily_moves (forecastId);

CREATE TABLE leaf_logs (
  id INTEGER PRIMARY KEY,
  plantId TEXT NOT NULL REFERENCES plants (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  condition TEXT NOT NULL
    CHECK (condition IN ('healthy', 'pale', 'scorched', 'wilted', 'coldDamaged')),
  note TEXT CHECK (length(note) BETWEEN 1 AND 280)
) STRICT;
CREATE INDEX leaf_logs_plant ON leaf_logs (plantId);

CREATE TABLE notes (
  id INTEGER PRIMARY KEY,
  plantId TEXT NOT NULL REFERENCES plants (id) ON DELETE CASCADE,
  createdAt INTEGER NOT NULL,
  text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 1000)
) STRICT;
CREATE INDEX notes_plant ON notes (plantId);

CREATE TABLE stage_events (
  id INTEGER PRIMARY KEY,
  plantId TEXT NOT NULL REFERENCES plants (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  at INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('started', 'advanced', 'regressed', 'paused', 'resumed',
    'skipped', 'restarted', 'completed', 'toleranceChanged')),
  detail TEXT NOT NULL
) STRICT;
CREATE INDEX stage_events_plant ON stage_events (plantId, date);

CREATE TABLE alerts (
  id TEXT PRIMARY KEY,
  dueAt INTEGER NOT NULL
) STRICT;
`;

/** MIGRATIONS[n] upgrades user_version n to n + 1. A released migration is never edited. */
export const MIGRATIONS: readonly string[] = [SCHEMA_1];
