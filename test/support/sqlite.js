import initSqlJs from 'sql.js';

/** Real SQLite in memory, behind the calls that the app makes on expo-sqlite. */
export async function openSqlite(bytes) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  function all(source, params) {
    const [result] = database.exec(source, params);
    const toRow = (values) =>
      Object.fromEntries(result.columns.map((name, index) => [name, values[index]]));
    return result?.values.map(toRow) ?? [];
  }
  return {
    execAsync: async (source) => void all(source),
    runAsync: async (source, params) => void all(source, params),
    getAllAsync: async (source, params) => all(source, params),
    bytes: () => Buffer.from(database.export()),
  };
}
