import type { VehicleOverview } from '../../core/garage';
import { MAX_VEHICLES, type Vehicle } from '../../core/vehicle';
import type { Sql } from './connection';
import { photoNames } from './photo-names';
import { summarize } from './summaries';

type Flags = 'hasSpare' | 'winterTires';
type Row = Omit<VehicleOverview, Flags | 'lastCheck'> & Record<Flags, number>;

export async function listVehicles(sql: Sql): Promise<VehicleOverview[]> {
  const rows = await sql.getAllAsync<Row>(
    `SELECT id, name, type, has_spare AS hasSpare, winter_tires AS winterTires,
       distance_unit AS distanceUnit, created_at AS createdAt,
       (SELECT odometer FROM checks WHERE vehicle_id = vehicles.id AND odometer IS NOT NULL
        ORDER BY seq DESC LIMIT 1) AS lastOdometer
     FROM vehicles ORDER BY created_at, rowid`,
    [],
  );
  const newest =
    'SELECT (SELECT max(seq) FROM checks WHERE vehicle_id = vehicles.id) FROM vehicles';
  const lastChecks = await summarize(sql, newest, []);
  return rows.map((row) => ({
    ...row,
    hasSpare: row.hasSpare === 1,
    winterTires: row.winterTires === 1,
    lastCheck: lastChecks.find(({ vehicleId }) => vehicleId === row.id) ?? null,
  }));
}

export async function saveVehicle(sql: Sql, vehicle: Vehicle) {
  const { id, name, type, hasSpare, winterTires, distanceUnit, createdAt } = vehicle;
  const others = await sql.getAllAsync('SELECT id FROM vehicles WHERE id != ?', [id]);
  if (others.length >= MAX_VEHICLES) throw new Error('Too many vehicles');
  // INSERT OR REPLACE would delete the vehicle's checks through the cascade.
  await sql.runAsync(
    `INSERT INTO vehicles (id, name, type, has_spare, winter_tires, distance_unit, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, type = excluded.type,
       has_spare = excluded.has_spare, winter_tires = excluded.winter_tires,
       distance_unit = excluded.distance_unit`,
    [id, name, type, Number(hasSpare), Number(winterTires), distanceUnit, createdAt],
  );
}

export async function deleteVehicle(sql: Sql, id: string) {
  const photos = await photoNames(sql, ['vehicle_id', id]);
  await sql.runAsync('DELETE FROM vehicles WHERE id = ?', [id]);
  return photos;
}
