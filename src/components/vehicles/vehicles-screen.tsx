import { router } from 'expo-router';

import { MAX_VEHICLES } from '../../core/vehicle';
import { Button, IconButton } from '../../ui/button';
import { Drawing } from '../../ui/drawing';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { AdBanner } from '../ads/ad-banner';
import { LOGO } from '../drawings/logo';
import { Loaded } from '../shell/loaded';
import { routes } from '../shell/routes';
import { useVehicles } from '../state/queries';
import { useWords } from '../words/words-context';
import { Unchecked } from './unchecked';
import { VehicleCard } from './vehicle-card';

export function VehiclesScreen() {
  const { t } = useWords();
  return (
    <Loaded query={useVehicles()}>
      {(vehicles) => {
        const full = vehicles.length >= MAX_VEHICLES;
        return (
          <Screen
            title={t('app.name')}
            logo={<Drawing picture={LOGO} scale={1} />}
            action={
              <IconButton
                icon="settings"
                label={t('settings.title')}
                onPress={() => router.navigate(routes.settings)}
              />
            }
            trailer={<AdBanner placement="vehicles" />}
            footer={
              <>
                {full && (
                  <Caption align="center">{t('vehicles.limit', { max: MAX_VEHICLES })}</Caption>
                )}
                <Button
                  icon="plus"
                  label={t('vehicles.add')}
                  disabled={full}
                  onPress={() => router.navigate(routes.newVehicle)}
                />
              </>
            }
          >
            <Heading preset="title">{t('vehicles.title')}</Heading>
            {vehicles.length === 0 && (
              <Unchecked
                vehicle={{ type: 'car', hasSpare: false }}
                title={t('vehicles.empty')}
                text={t('vehicles.emptyText')}
              />
            )}
            {vehicles.map((vehicle) => (
              <VehicleCard key={vehicle.id} vehicle={vehicle} />
            ))}
          </Screen>
        );
      }}
    </Loaded>
  );
}
