import { router, type Href } from 'expo-router';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { isStarted, tireAt } from '../../core/draft/draft';
import { withRestarts } from '../../core/draft/edits';
import { openSlots } from '../../core/draft/progress';
import { draftPositions } from '../../core/draft/to-check';
import { readOdometer } from '../../core/input/odometer';
import { GROOVES, type Position } from '../../core/vehicle';
import { Button } from '../../ui/button';
import { Card, Divider, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RestartRow } from '../history/restart';
import { OdometerField } from '../odometer/odometer-field';
import { routes, useBack } from '../shell/routes';
import { Diagram, type LabelledTire } from '../verdict/diagram';
import { sentences } from '../words/words';
import { useWords } from '../words/words-context';
import { DiscardButton } from './discard-button';
import { StorageWarning } from './storage-warning';
import { WithDraft, type DraftProps } from './with-draft';

export const PickerScreen = () => <WithDraft>{(props) => <Picker {...props} />}</WithDraft>;

function Picker({ vehicle, draft, edit }: DraftProps) {
  const { t, distance } = useWords();
  const { colors } = useTheme();
  const { id, lastOdometer, distanceUnit } = vehicle;
  const odometer = useRef<TextInput>(null);
  const [tried, setTried] = useState(false);
  const positions = draftPositions(draft, vehicle);
  const open = openSlots(draft, vehicle);
  const [next] = open;
  const begun = open.length < positions.length * GROOVES.length;
  const openAt = (position: Position) => open.filter((slot) => slot.position === position);

  function goTo(href: Href) {
    const refused = readOdometer(draft.odometerText).status === 'refused';
    setTried(refused);
    if (refused) odometer.current?.focus();
    else router.navigate(href);
  }

  const tires = positions.map((position): LabelledTire => {
    const done = GROOVES.length - openAt(position).length;
    const text = t(done === GROOVES.length ? 'common.done' : 'picker.inProgress');
    return {
      position,
      fill: done > 0 ? colors.ink : colors.neutral.shape,
      figure: t('picker.progress', { done, total: GROOVES.length }),
      notes: done > 0 ? [{ text, tone: 'neutral' }] : [],
    };
  });

  const footer = (
    <>
      {next && (
        <Button
          label={t(begun ? 'picker.continue' : 'picker.start')}
          onPress={() => goTo(routes.measure(id, next))}
        />
      )}
      {Object.keys(draft.tires).length > 0 && (
        <Button
          kind={next ? 'secondary' : 'primary'}
          label={t('picker.seeResult')}
          onPress={() => goTo(routes.result(id))}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('picker.title')}
      back={useBack(routes.vehicle(id))}
      action={isStarted(draft) && <DiscardButton kind="quiet" vehicleId={id} />}
      footer={footer}
    >
      <StorageWarning />
      <Stack gap="xs">
        <Heading preset="title">{vehicle.name}</Heading>
        <Caption>{t(`picker.hint.${vehicle.type}`)}</Caption>
      </Stack>
      <Diagram
        tires={tires}
        onPress={(position) =>
          goTo(routes.measure(id, openAt(position)[0] ?? { position, groove: 'inner' }))
        }
      />
      <Card>
        <OdometerField
          ref={odometer}
          unit={distanceUnit}
          text={draft.odometerText}
          insist={tried}
          onChange={(odometerText) => edit((current) => ({ ...current, odometerText }))}
          hint={sentences(
            lastOdometer !== null &&
              t('odometer.last', { distance: distance(lastOdometer, distanceUnit) }),
            t('odometer.hint'),
          )}
        />
        {vehicle.lastCheck && (
          <>
            <Divider />
            <RestartRow
              tires={positions.map((position) => ({
                position,
                restart: tireAt(draft, position).restart,
              }))}
              onSave={async (marked) => edit((current) => withRestarts(current, positions, marked))}
            />
          </>
        )}
      </Card>
    </Screen>
  );
}
