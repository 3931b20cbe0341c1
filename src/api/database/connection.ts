import pLimit from 'p-limit';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

type Query<Args extends unknown[], Result> = (sql: Sql, ...args: Args) => Promise<Result>;

/**
 * Runs all work on one connection, one piece at a time. expo-sqlite's own transactions will not
 * do: the ordinary one lets other queries join it, and the exclusive one loses foreign keys.
 */
export function serialize(sql: Sql) {
  const queue = pLimit(1);
  let maybeInTransaction = false;

  // ROLLBACK also fails when SQLite has rolled back by itself, as it does on a full disk.
  const rollBack = () =>
    sql.execAsync('ROLLBACK').then(
      () => (maybeInTransaction = false),
      () => (maybeInTransaction = true),
    );

  const read =
    <Args extends unknown[], Result>(query: Query<Args, Result>) =>
    (...args: Args) =>
      queue(async () => {
        if (maybeInTransaction) await rollBack();
        return query(sql, ...args);
      });

  const write = <Args extends unknown[], Result>(query: Query<Args, Result>) =>
    read(async (_, ...args: Args) => {
      try {
        await sql.execAsync('BEGIN');
        const result = await query(sql, ...args);
        await sql.execAsync('COMMIT');
        maybeInTransaction = false;
        return result;
      } catch (error) {
        await rollBack();
        throw error;
      }
    });

  return { read, write };
}

/** Inserts rows that all have the same columns, in one statement. */
export async function insertRows(sql: Sql, table: string, rows: Record<string, SqlValue>[]) {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const tuple = `(${columns.map(() => '?').join()})`;
  await sql.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.map(() => tuple).join()}`,
    rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
  );
}
