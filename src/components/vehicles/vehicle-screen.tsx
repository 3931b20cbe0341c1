import { router } from 'expo-router';

import type { VehicleOverview } from '../../core/garage';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { DiscardButton } from '../draft/discard-button';
import { CheckRow } from '../history/check-row';
import { Loaded, ReadFailure } from '../shell/loaded';
import { routes, useBack, useParams } from '../shell/routes';
import { useApp } from '../state/app-context';
import { useChecks, useVehicle } from '../state/queries';
import { useUnfinishedDate } from '../state/use-draft';
import { useNow } from '../state/use-foreground';
import { VerdictDiagram } from '../verdict/diagram';
import { useWords } from '../words/words-context';
import { describeVehicle } from './describe';
import { Unchecked } from './unchecked';

const RECENT_CHECKS = 3;

export function VehicleScreen() {
  return (
    <Loaded query={useVehicle(useParams().id)} missing="vehicle">
      {(vehicle) => <Overview vehicle={vehicle} />}
    </Loaded>
  );
}

function Overview({ vehicle }: { vehicle: VehicleOverview }) {
  const words = useWords();
  const { t } = words;
  const { drafts } = useApp();
  const { id, lastCheck } = vehicle;
  const checks = useChecks(id);
  const unfinished = useUnfinishedDate(id);

  function startCheck() {
    drafts.start(id);
    router.navigate(routes.picker(id));
  }

  return (
    <Screen
      title={t('vehicle.title')}
      back={useBack()}
      action={
        <Button
          kind="quiet"
          label={t('common.edit')}
          onPress={() => router.navigate(routes.editVehicle(id))}
        />
      }
      footer={
        <Button label={t(unfinished ? 'vehicle.continue' : 'picker.title')} onPress={startCheck} />
      }
    >
      <Stack gap="xs">
        <Heading preset="title">{vehicle.name}</Heading>
        <Caption>{describeVehicle(words, vehicle, useNow())}</Caption>
      </Stack>
      {unfinished ? (
        <Notice text={t('vehicle.unfinishedText', { date: words.date(unfinished) })}>
          <DiscardButton kind="small" vehicleId={id} />
        </Notice>
      ) : null}
      {lastCheck ? (
        <>
          <VerdictDiagram
            tires={lastCheck.tires}
            onPress={() => router.navigate(routes.saved(lastCheck.id))}
          />
          <Button
            kind="secondary"
            label={t('vehicle.allHistory')}
            onPress={() => router.navigate(routes.history(id))}
          />
          <Heading>{t('vehicle.recent')}</Heading>
          <ReadFailure query={checks} />
          {(checks.data ?? [lastCheck]).slice(0, RECENT_CHECKS).map((check) => (
            <CheckRow key={check.id} check={check} />
          ))}
        </>
      ) : (
        <Unchecked
          vehicle={vehicle}
          title={t('vehicle.noChecks')}
          text={t('vehicle.noChecksText')}
        />
      )}
    </Screen>
  );
}
