import type { WearHistory } from '../../core/garage';
import type { TrendEntry } from '../../core/trend/series';
import type { Position } from '../../core/vehicle';
import type { Sql } from './connection';
import { byPosition, fromFlag } from './rows';

type Packed = [
  seq: number,
  odometer: number | null,
  winter: number,
  restart: number,
  valueNm: number | null,
  errorNm: number | null,
  underLine: number | null,
];

function unpack([seq, odometer, winter, restart, valueNm, errorNm, under]: Packed): TrendEntry {
  return {
    seq,
    odometer,
    winter: winter === 1,
    restart: restart === 1,
    valueNm,
    errorNm,
    underLine: fromFlag(under),
  };
}

export async function wearHistory(sql: Sql, vehicleId: string): Promise<WearHistory | null> {
  const [newest] = await sql.getAllAsync<{ lines: string }>(
    'SELECT lines FROM checks WHERE vehicle_id = ? ORDER BY seq DESC LIMIT 1',
    [vehicleId],
  );
  if (!newest) return null;
  // One JSON value a tire: thousands of separate rows are slow to bring across to JavaScript.
  const rows = await sql.getAllAsync<{ position: Position; entries: string }>(
    `SELECT position, json_group_array(
       json_array(seq, odometer, winter, restart, value_nm, error_nm, under_line)) AS entries
     FROM checks JOIN tires ON check_seq = seq WHERE vehicle_id = ? GROUP BY position`,
    [vehicleId],
  );
  const tires = rows.sort(byPosition).map(({ position, entries }) => ({
    position,
    entries: (JSON.parse(entries) as Packed[]).map(unpack).sort((a, b) => a.seq - b.seq),
  }));
  return { lines: JSON.parse(newest.lines), tires };
}
