import type { Check } from '../../core/check';
import { recordOf } from '../../core/lists';
import { GROOVES, type Position } from '../../core/vehicle';
import { assessTire } from '../../core/verdict/tire';
import { insertRows, type Sql } from './connection';
import { findConflict } from './odometers';
import { photoNames } from './photo-names';
import {
  byPosition,
  extrasFromRow,
  grooveRow,
  readingFromRow,
  tireRow,
  type GrooveRow,
  type TireRow,
} from './rows';

function checkRow(seq: number, check: Check) {
  return {
    seq,
    id: check.id,
    vehicle_id: check.vehicleId,
    taken_at: check.takenAt,
    local_date: check.date,
    odometer: check.odometer,
    distance_unit: check.distanceUnit,
    country: check.country,
    vehicle_type: check.vehicleType,
    winter: Number(check.winter),
    lines: JSON.stringify(check.lines),
  };
}
type CheckRow = ReturnType<typeof checkRow>;

export async function saveCheck(sql: Sql, check: Check) {
  const [place] = await sql.getAllAsync<{ seq: number | null }>(
    `SELECT coalesce((SELECT seq FROM checks WHERE id = ?), (SELECT max(seq) FROM checks) + 1) AS seq`,
    [check.id],
  );
  const seq = place?.seq ?? 1;
  const conflict = await findConflict(sql, { vehicleId: check.vehicleId, seq }, check.odometer);
  if (conflict) return conflict;

  const tires = check.tires.map((tire) => assessTire(tire, check));
  const tireRows = tires.map((tire) => ({ check_seq: seq, ...tireRow(tire, check.lines) }));
  const grooveRows = tires.flatMap(({ position, grooves }) =>
    grooves.map((groove) => ({ check_seq: seq, ...grooveRow(position, groove) })),
  );
  await sql.runAsync('DELETE FROM checks WHERE seq = ?', [seq]);
  await insertRows(sql, 'checks', [checkRow(seq, check)]);
  await insertRows(sql, 'tires', tireRows);
  await insertRows(sql, 'grooves', grooveRows);
  return null;
}

export async function getCheck(sql: Sql, id: string): Promise<Check | null> {
  const [row] = await sql.getAllAsync<CheckRow>('SELECT * FROM checks WHERE id = ?', [id]);
  if (!row) return null;
  const childRows = <Row>(table: string) =>
    sql.getAllAsync<Row>(`SELECT * FROM ${table} WHERE check_seq = ?`, [row.seq]);
  const tires = await childRows<TireRow>('tires');
  const grooves = await childRows<GrooveRow>('grooves');
  return {
    id,
    vehicleId: row.vehicle_id,
    takenAt: row.taken_at,
    date: row.local_date,
    odometer: row.odometer,
    distanceUnit: row.distance_unit,
    country: row.country,
    vehicleType: row.vehicle_type,
    winter: row.winter === 1,
    lines: JSON.parse(row.lines),
    tires: tires.sort(byPosition).map(({ position, ...tire }) => ({
      position,
      ...extrasFromRow(tire),
      restart: tire.restart === 1,
      grooves: recordOf(GROOVES, (groove) => {
        const found = grooves.find((each) => each.position === position && each.groove === groove);
        return found ? readingFromRow(found) : null;
      }),
    })),
  };
}

export async function getCheckAt(sql: Sql, seq: number) {
  const [row] = await sql.getAllAsync<{ id: string }>('SELECT id FROM checks WHERE seq = ?', [seq]);
  return row ? getCheck(sql, row.id) : null;
}

export async function setRestarts(sql: Sql, checkId: string, positions: Position[]) {
  await sql.runAsync(
    `UPDATE tires SET restart = position IN (SELECT value FROM json_each(?))
     WHERE check_seq = (SELECT seq FROM checks WHERE id = ?)`,
    [JSON.stringify(positions), checkId],
  );
}

export async function deleteCheck(sql: Sql, id: string) {
  const photos = await photoNames(sql, ['id', id]);
  await sql.runAsync('DELETE FROM checks WHERE id = ?', [id]);
  return photos;
}
