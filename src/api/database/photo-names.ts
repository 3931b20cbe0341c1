import type { Sql } from './connection';

const SELECT = 'SELECT photo_name AS name FROM grooves WHERE photo_name IS NOT NULL';

/** The photos of one check or one vehicle, or with no `owner` all of them. */
export async function photoNames(sql: Sql, owner?: [column: 'id' | 'vehicle_id', id: string]) {
  const rows = await sql.getAllAsync<{ name: string }>(
    owner ? `${SELECT} AND check_seq IN (SELECT seq FROM checks WHERE ${owner[0]} = ?)` : SELECT,
    owner ? [owner[1]] : [],
  );
  return rows.map(({ name }) => name);
}
