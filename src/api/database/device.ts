import { openDatabaseAsync } from 'expo-sqlite';

import { openGarage } from './garage';

export async function openDeviceGarage(fileName: string) {
  return openGarage(await openDatabaseAsync(fileName, { useNewConnection: true }));
}
