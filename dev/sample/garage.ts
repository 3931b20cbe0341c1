import dayjs from 'dayjs';

import { SETTINGS_KEY } from '../../src/components/state/settings-store';
import { newDraft } from '../../src/core/draft/draft';
import { withTire } from '../../src/core/draft/edits';
import { toCheck } from '../../src/core/draft/to-check';
import type { Ports } from '../../src/core/ports';
import { defaultSettings, encodeSettings } from '../../src/core/settings';
import { SAMPLE_VEHICLES, type SampleVehicle } from './vehicles';

const COUNTRY = 'GB';
const MONTHS = 12;

function draftOf(sample: SampleVehicle, month: number, now: Date) {
  const between = (first: number, last: number) => first + ((last - first) * month) / MONTHS;
  const takenAt = dayjs(now)
    .subtract(sample.daysSinceLastCheck, 'day')
    .add(month - MONTHS, 'month');
  let draft = newDraft(`${sample.id}-${month}`, sample.id, takenAt.toDate());
  for (const [position, firstMm, [inner, center, outer]] of sample.tires) {
    const gauged = (lastMm: number) => ({
      typed: { text: between(firstMm, lastMm).toFixed(1), unit: 'mm' as const },
    });
    const grooves = { inner: gauged(inner), center: gauged(center), outer: gauged(outer) };
    draft = withTire(draft, position, { grooves, dotText: sample.dotCode });
  }
  return { ...draft, odometerText: between(...sample.odometer).toFixed() };
}

/** Fills an empty garage with a few vehicles and a year of monthly checks. */
export function withSampleGarage(ports: Ports): Ports {
  async function openGarage() {
    const garage = await ports.openGarage();
    if ((await garage.listVehicles()).length > 0) return garage;
    await ports.keyValue.setItem(SETTINGS_KEY, encodeSettings(defaultSettings(COUNTRY)));
    for (const sample of SAMPLE_VEHICLES) {
      const vehicle = { ...sample, createdAt: ports.now().toISOString() };
      await garage.saveVehicle(vehicle);
      for (let month = 0; month <= MONTHS; month += 1) {
        await garage.saveCheck(toCheck(draftOf(sample, month, ports.now()), vehicle, COUNTRY));
      }
    }
    return garage;
  }
  return { ...ports, openGarage };
}
