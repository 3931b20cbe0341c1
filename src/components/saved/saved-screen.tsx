import { useState } from 'react';

import type { Check } from '../../core/check';
import type { Vehicle } from '../../core/vehicle';
import { Button } from '../../ui/button';
import { Divider, Row } from '../../ui/layout';
import { Failure } from '../../ui/notice';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { AdBanner } from '../ads/ad-banner';
import { RestartRow } from '../history/restart';
import { OdometerDialog } from '../odometer/odometer-dialog';
import { buildReport } from '../report/report';
import { CheckBody } from '../result/check-body';
import { ConfirmButton } from '../shell/confirm';
import { Loaded } from '../shell/loaded';
import { routes, useBack, useParams } from '../shell/routes';
import { useApp } from '../state/app-context';
import { useCheck, useVehicle } from '../state/queries';
import { useAction } from '../state/use-action';
import { odometerText } from '../words/names';
import { useWords } from '../words/words-context';

export function SavedScreen() {
  const query = useCheck(useParams().id);
  const owner = useVehicle(query.data?.vehicleId);
  return (
    <Loaded query={query} missing="check">
      {(check) => (
        <Loaded query={owner} missing="vehicle">
          {(vehicle) => <Saved check={check} vehicle={vehicle} />}
        </Loaded>
      )}
    </Loaded>
  );
}

function Saved({ check, vehicle }: { check: Check; vehicle: Vehicle }) {
  const words = useWords();
  const { t } = words;
  const { ports, writes } = useApp();
  const back = useBack(routes.vehicle(vehicle.id));
  const sharing = useAction();
  const [correcting, setCorrecting] = useState(false);

  const footer = (
    <>
      {sharing.failed && <Failure text={t('saved.shareFailed')} />}
      <Row gap="md">
        <ConfirmButton
          grow={1}
          label={t('common.delete')}
          title={t('saved.deleteTitle')}
          text={t('saved.deleteText')}
          onConfirm={() => writes.deleteCheck(check.id).then(back.onPress)}
        />
        <Button
          grow={4}
          icon="share"
          label={t('saved.share')}
          disabled={sharing.busy}
          onPress={() =>
            sharing.run(async () => ports.reports.share(buildReport(words, check, vehicle.name)))
          }
        />
      </Row>
    </>
  );
  return (
    <Screen
      title={t('saved.title')}
      back={back}
      footer={footer}
      trailer={<AdBanner placement="saved-check" />}
    >
      <Heading>{vehicle.name}</Heading>
      <CheckBody check={check}>
        <LinkRow
          label={t('odometer.label')}
          detail={odometerText(words, check)}
          onPress={() => setCorrecting(true)}
        />
        <Divider />
        <RestartRow tires={check.tires} onSave={(marked) => writes.setRestarts(check.id, marked)} />
      </CheckBody>
      {correcting && (
        <OdometerDialog
          first={{
            title: t('odometer.correctTitle', { date: words.date(check.date) }),
            text: check.odometer === null ? '' : words.number(check.odometer),
            conflict: null,
            save: (odometer) => writes.setOdometer(check.id, odometer),
          }}
          unit={vehicle.distanceUnit}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Screen>
  );
}
