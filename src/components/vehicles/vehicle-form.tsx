import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import type { VehicleOverview } from '../../core/garage';
import {
  DISTANCE_UNITS,
  MAX_NAME_LENGTH,
  MAX_VEHICLES,
  readVehicleName,
  VEHICLE_TYPES,
  type Vehicle,
} from '../../core/vehicle';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Card } from '../../ui/layout';
import { Failure, Notice } from '../../ui/notice';
import { ToggleRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Choice } from '../../ui/segmented';
import { Loaded } from '../shell/loaded';
import { routes, useBack, useParams } from '../shell/routes';
import { useApp, useSettings } from '../state/app-context';
import { useVehicle, useVehicles } from '../state/queries';
import { useAction } from '../state/use-action';
import { useUnfinishedDate } from '../state/use-draft';
import { DeleteVehicle } from './delete-vehicle';
import { LeaveGuard } from './leave-guard';

export function NewVehicleScreen() {
  const { ports } = useApp();
  const { distanceUnit } = useSettings();
  const [blank] = useState((): VehicleOverview => ({
    id: ports.newId(),
    name: '',
    type: 'car',
    hasSpare: false,
    winterTires: false,
    distanceUnit,
    createdAt: ports.now().toISOString(),
    lastCheck: null,
    lastOdometer: null,
  }));
  return (
    <Loaded query={useVehicles()}>
      {(all) => (
        <VehicleForm
          isNew
          stored={blank}
          full={all.filter(({ id }) => id !== blank.id).length >= MAX_VEHICLES}
        />
      )}
    </Loaded>
  );
}

export function EditVehicleScreen() {
  return (
    <Loaded query={useVehicle(useParams().id)} missing="vehicle">
      {(vehicle) => <VehicleForm stored={vehicle} />}
    </Loaded>
  );
}

function VehicleForm({
  stored,
  isNew,
  full,
}: {
  stored: VehicleOverview;
  isNew?: boolean;
  full?: boolean;
}) {
  const { t } = useTranslation();
  const { writes } = useApp();
  const [vehicle, setVehicle] = useState<Vehicle>(stored);
  const [tried, setTried] = useState(false);
  const saving = useAction();
  const change = (values: Partial<Vehicle>) => setVehicle({ ...vehicle, ...values });
  const typeFixed = useUnfinishedDate(stored.id) !== null || stored.lastCheck !== null;
  const unitFixed = stored.lastOdometer !== null;
  const name = readVehicleName(vehicle.name);
  const refusal = name.status === 'refused' && (tried || name.cause === 'long') ? name.cause : null;

  async function save() {
    setTried(true);
    if (name.status === 'refused') return;
    await writes.saveVehicle({
      ...vehicle,
      name: name.name,
      hasSpare: vehicle.hasSpare && vehicle.type === 'car',
    });
    router.dismissTo(routes.vehicle(vehicle.id));
  }

  const footer = (
    <>
      {full && <Notice text={t('vehicles.limit', { max: MAX_VEHICLES })} />}
      {saving.failed && <Failure text={t('common.notSaved')} />}
      <Button
        label={t('common.save')}
        disabled={saving.busy || full}
        onPress={() => saving.run(save)}
      />
    </>
  );
  return (
    <Screen
      title={t(isNew ? 'vehicles.add' : 'vehicleForm.editTitle')}
      back={useBack()}
      footer={footer}
    >
      <Field
        label={t('vehicleForm.name')}
        autoFocus={isNew}
        value={vehicle.name}
        onChangeText={(text) => change({ name: text })}
        error={refusal && t(`vehicleForm.nameRefused.${refusal}`, { max: MAX_NAME_LENGTH })}
      />
      <Choice
        label={t('vehicleForm.type')}
        options={VEHICLE_TYPES}
        labelOf={(type) => t(`vehicle.type.${type}`)}
        value={vehicle.type}
        onChange={(type) => change({ type })}
        disabled={typeFixed}
        hint={typeFixed ? t('vehicleForm.typeFixed') : undefined}
      />
      <Card gap="md">
        {vehicle.type === 'car' && (
          <ToggleRow
            label={t('vehicleForm.spare')}
            value={vehicle.hasSpare}
            onChange={(hasSpare) => change({ hasSpare })}
          />
        )}
        <ToggleRow
          label={t('vehicleForm.winter')}
          detail={t('vehicleForm.winterDetail')}
          value={vehicle.winterTires}
          onChange={(winterTires) => change({ winterTires })}
        />
      </Card>
      <Choice
        label={t('units.distance')}
        options={DISTANCE_UNITS}
        labelOf={(unit) => t(`units.${unit}`)}
        value={vehicle.distanceUnit}
        onChange={(distanceUnit) => change({ distanceUnit })}
        disabled={unitFixed}
        hint={unitFixed ? t('vehicleForm.unitFixed') : undefined}
      />
      {!isNew && <DeleteVehicle id={stored.id} />}
      <LeaveGuard changed={!shallow<Vehicle>(vehicle, stored)} />
    </Screen>
  );
}
