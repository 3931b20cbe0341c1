import { GarageOpenError } from '../../core/garage';
import type { Sql } from './connection';

/** Forward only. Entry n takes a database from version n to n + 1. Never edit a released entry. */
const MIGRATIONS = [
  `CREATE TABLE vehicles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    has_spare INTEGER NOT NULL,
    winter_tires INTEGER NOT NULL,
    distance_unit TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE checks (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    taken_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    odometer INTEGER,
    distance_unit TEXT NOT NULL,
    country TEXT NOT NULL,
    vehicle_type TEXT NOT NULL,
    winter INTEGER NOT NULL,
    lines TEXT NOT NULL
  ) STRICT;
  CREATE INDEX checks_by_vehicle ON checks (vehicle_id, seq, odometer, winter);

  CREATE TABLE tires (
    check_seq INTEGER NOT NULL REFERENCES checks (seq) ON DELETE CASCADE,
    position TEXT NOT NULL,
    cracks INTEGER,
    bulge INTEGER,
    cords INTEGER,
    object INTEGER,
    dot_code TEXT,
    restart INTEGER NOT NULL,
    verdict TEXT,
    grooves_measured INTEGER NOT NULL,
    value_nm INTEGER,
    error_nm INTEGER,
    under_line INTEGER,
    PRIMARY KEY (check_seq, position)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE grooves (
    check_seq INTEGER NOT NULL,
    position TEXT NOT NULL,
    groove TEXT NOT NULL,
    method TEXT NOT NULL,
    low_nm INTEGER NOT NULL,
    high_nm INTEGER,
    high_included INTEGER NOT NULL,
    value_nm INTEGER,
    error_nm INTEGER,
    answers TEXT,
    coin_id TEXT,
    taps TEXT,
    photo_name TEXT,
    PRIMARY KEY (check_seq, position, groove),
    FOREIGN KEY (check_seq, position) REFERENCES tires ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX grooves_with_photo ON grooves (photo_name) WHERE photo_name IS NOT NULL;`,
];

/** Run inside a transaction, so that the version changes together with the tables. */
export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new GarageOpenError('newer');
  if (version === MIGRATIONS.length) return;
  for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
  await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
