import { GarageOpenError, type Garage } from '../../core/garage';
import { deleteCheck, getCheck, getCheckAt, saveCheck, setRestarts } from './checks';
import { serialize, type Sql } from './connection';
import { migrate } from './migrations';
import { setOdometer } from './odometers';
import { photoNames } from './photo-names';
import { listChecks } from './summaries';
import { deleteVehicle, listVehicles, saveVehicle } from './vehicles';
import { wearHistory } from './wear-history';

/** Takes over a freshly opened connection, which nothing else may use. */
export async function openGarage(sql: Sql): Promise<Garage> {
  await sql.execAsync('PRAGMA foreign_keys = ON');
  const [pragma] = await sql.getAllAsync<{ foreign_keys: number }>('PRAGMA foreign_keys', []);
  if (pragma?.foreign_keys !== 1) throw new GarageOpenError('unreadable');

  const { read, write } = serialize(sql);
  await write(migrate)();
  return {
    listVehicles: read(listVehicles),
    saveVehicle: write(saveVehicle),
    deleteVehicle: write(deleteVehicle),
    listChecks: read(listChecks),
    getCheck: read(getCheck),
    saveCheck: write(saveCheck),
    setOdometer: write(setOdometer),
    setRestarts: write(setRestarts),
    deleteCheck: write(deleteCheck),
    wearHistory: read(wearHistory),
    getCheckAt: read(getCheckAt),
    photoNames: read(photoNames),
  };
}
