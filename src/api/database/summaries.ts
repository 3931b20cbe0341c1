import type { CheckSummary } from '../../core/garage';
import { damageAndAge } from '../../core/verdict/tire';
import type { Sql, SqlValue } from './connection';
import { byPosition, extrasFromRow, type TireRow } from './rows';

type Row = TireRow & Omit<CheckSummary, 'tires'> & { vehicleId: string };

/** Summarises the checks whose `seq` the query `chosen` yields, newest first. */
export async function summarize(sql: Sql, chosen: string, params: SqlValue[]) {
  const rows = await sql.getAllAsync<Row>(
    `SELECT tires.*, seq, id, checks.vehicle_id AS vehicleId, taken_at AS takenAt,
       local_date AS date, odometer, distance_unit AS distanceUnit
     FROM checks JOIN tires ON check_seq = seq WHERE seq IN (${chosen})`,
    params,
  );
  const summaries = new Map<number, CheckSummary & { vehicleId: string }>();
  for (const row of rows.sort((a, b) => b.seq - a.seq || byPosition(a, b))) {
    const { seq, id, vehicleId, takenAt, date, odometer, distanceUnit } = row;
    const tire = {
      position: row.position,
      verdict: row.verdict,
      groovesMeasured: row.grooves_measured,
      ...damageAndAge(extrasFromRow(row), date),
    };
    const tires = [...(summaries.get(seq)?.tires ?? []), tire];
    summaries.set(seq, { seq, id, vehicleId, takenAt, date, odometer, distanceUnit, tires });
  }
  return [...summaries.values()];
}

export function listChecks(
  sql: Sql,
  vehicleId: string,
  limit: number,
  beforeSeq = Number.MAX_SAFE_INTEGER,
) {
  const chosen =
    'SELECT seq FROM checks WHERE vehicle_id = ? AND seq < ? ORDER BY seq DESC LIMIT ?';
  return summarize(sql, chosen, [vehicleId, beforeSeq, limit]);
}
