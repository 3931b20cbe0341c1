import type { OdometerConflict, OdometerRecord } from '../../core/garage';
import type { Sql } from './connection';

const NEIGHBOURS = [
  { side: 'earlier', nearest: 'seq < ? ORDER BY seq DESC', direction: 1 },
  { side: 'later', nearest: 'seq > ? ORDER BY seq', direction: -1 },
] as const;

/** An odometer never goes down, so it has to fit between those of the checks on either side. */
export async function findConflict(
  sql: Sql,
  { vehicleId, seq }: { vehicleId: string; seq: number },
  odometer: number | null,
): Promise<OdometerConflict | null> {
  if (odometer === null) return null;
  for (const { side, nearest, direction } of NEIGHBOURS) {
    const [other] = await sql.getAllAsync<OdometerRecord>(
      `SELECT id AS checkId, local_date AS date, odometer FROM checks
       WHERE vehicle_id = ? AND odometer IS NOT NULL AND ${nearest} LIMIT 1`,
      [vehicleId, seq],
    );
    if (other && (odometer - other.odometer) * direction < 0) return { ...other, side };
  }
  return null;
}

export async function setOdometer(sql: Sql, checkId: string, odometer: number | null) {
  const [place] = await sql.getAllAsync<{ vehicleId: string; seq: number }>(
    'SELECT vehicle_id AS vehicleId, seq FROM checks WHERE id = ?',
    [checkId],
  );
  if (!place) throw new Error('No such check');
  const conflict = await findConflict(sql, place, odometer);
  if (conflict) return conflict;
  // A check saved without an odometer may date from before the vehicle's unit was changed.
  await sql.runAsync(
    `UPDATE checks SET odometer = ?,
       distance_unit = (SELECT distance_unit FROM vehicles WHERE id = vehicle_id)
     WHERE id = ?`,
    [odometer, checkId],
  );
  return null;
}
