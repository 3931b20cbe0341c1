import { photosOfCheck, type Check } from '../../core/check';
import { removePhotos } from './photo-files';
import type { Services } from './services';

/**
 * Every change to the garage. One rejects only when its rows were not written: files and drafts
 * are tidied afterwards, and what fails there is put right at the next launch.
 */
export function createWrites({ ports, garage, drafts, report }: Services, onWritten: () => void) {
  function write<Args extends unknown[], Result>(
    operation: string,
    run: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => {
      try {
        return await run(...args);
      } catch (error) {
        report(operation, error);
        throw error;
      } finally {
        onWritten();
      }
    };
  }

  return {
    saveVehicle: write('save vehicle', garage.saveVehicle),
    setOdometer: write('save odometer', garage.setOdometer),
    setRestarts: write('mark tires', garage.setRestarts),
    saveCheck: write('save check', async (check: Check) => {
      const conflict = await garage.saveCheck(check);
      if (!conflict) await drafts.remove(check.vehicleId, photosOfCheck(check));
      return conflict;
    }),
    deleteCheck: write('delete check', async (id: string) => {
      await removePhotos(ports.photos, await garage.deleteCheck(id), report);
    }),
    deleteVehicle: write('delete vehicle', async (id: string) => {
      await removePhotos(ports.photos, await garage.deleteVehicle(id), report);
      await drafts.remove(id);
    }),
  };
}
