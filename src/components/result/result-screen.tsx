import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { isEmptyCheck } from '../../core/check';
import { uncountedOf } from '../../core/draft/progress';
import { toCheck } from '../../core/draft/to-check';
import type { OdometerConflict } from '../../core/garage';
import { readOdometer } from '../../core/input/odometer';
import { countryOf } from '../../core/tables/countries';
import { Button } from '../../ui/button';
import { Divider, Row } from '../../ui/layout';
import { Failure } from '../../ui/notice';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { DiscardButton } from '../draft/discard-button';
import { StorageWarning } from '../draft/storage-warning';
import { WithDraft, type DraftProps } from '../draft/with-draft';
import { OdometerDialog } from '../odometer/odometer-dialog';
import { routes, useBack } from '../shell/routes';
import { useApp, useSettings } from '../state/app-context';
import { useAction } from '../state/use-action';
import { odometerText } from '../words/names';
import { useWords } from '../words/words-context';
import { CheckBody } from './check-body';
import { UncountedNotice } from './uncounted-notice';

export const ResultScreen = () => <WithDraft>{(props) => <Result {...props} />}</WithDraft>;

export function Result({ vehicle, draft }: DraftProps) {
  const words = useWords();
  const { t } = words;
  const { writes } = useApp();
  const { country } = useSettings();
  const check = useMemo(() => toCheck(draft, vehicle, country), [draft, vehicle, country]);
  const uncounted = uncountedOf(draft, vehicle);
  const [warned, setWarned] = useState(false);
  const [odometerFault, setOdometerFault] = useState<OdometerConflict | 'unreadable' | null>(null);
  const saving = useAction();

  async function saveWith(odometer: number | null) {
    const conflict = await writes.saveCheck({ ...check, odometer });
    if (conflict) return conflict;
    router.dismissTo(routes.vehicle(vehicle.id));
    router.navigate(routes.saved(check.id));
    return null;
  }

  async function save() {
    if (uncounted.length > 0 && !warned) return setWarned(true);
    const unreadable = readOdometer(draft.odometerText).status === 'refused';
    setOdometerFault(unreadable ? 'unreadable' : await saveWith(check.odometer));
  }

  const warning = warned && uncounted.length > 0;
  const footer = (
    <>
      {warning && <Failure text={t('result.uncounted')} />}
      {saving.failed && <Failure text={t('common.notSaved')} />}
      <Row gap="md">
        <DiscardButton grow={1} vehicleId={vehicle.id} />
        <Button
          grow={8}
          label={t(warning ? 'result.saveWithout' : 'common.save')}
          disabled={saving.busy || isEmptyCheck(check)}
          onPress={() => saving.run(save)}
        />
      </Row>
    </>
  );
  return (
    <Screen title={t('result.title')} back={useBack(routes.picker(vehicle.id))} footer={footer}>
      <StorageWarning />
      <UncountedNotice vehicle={vehicle} uncounted={uncounted} />
      <CheckBody check={check} editable>
        <LinkRow
          label={t('odometer.label')}
          detail={odometerText(words, check)}
          onPress={() => router.dismissTo(routes.picker(vehicle.id))}
        />
        <Divider />
        <LinkRow
          label={t('country.label')}
          detail={countryOf(country).name}
          onPress={() => router.navigate(routes.settings)}
        />
      </CheckBody>
      {odometerFault && (
        <OdometerDialog
          first={{
            title: t('odometer.fixTitle'),
            text: draft.odometerText,
            conflict: odometerFault === 'unreadable' ? null : odometerFault,
            save: saveWith,
          }}
          unit={vehicle.distanceUnit}
          onClose={() => setOdometerFault(null)}
        />
      )}
    </Screen>
  );
}
