import { router } from 'expo-router';
import { memo, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { Check } from '../../core/check';
import type { Groove } from '../../core/vehicle';
import type { Remedy } from '../../core/verdict/doubt';
import type { TireAssessment } from '../../core/verdict/tire';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { useScrollTo } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';
import { routes } from '../shell/routes';
import { StatusChips } from '../verdict/chips';
import { Remedies } from '../verdict/remedies';
import { presentTire } from '../words/tire';
import { sentences } from '../words/words';
import { useWords } from '../words/words-context';
import { GrooveRows } from './groove-rows';
import { Why } from './why';

interface Props {
  check: Check;
  assessment: TireAssessment;
  editable: boolean;
  /** Changes each time that this tire is tapped on the diagram. */
  summons: object | null;
}

export const TireCard = memo(function TireCard({ check, assessment, editable, summons }: Props) {
  const words = useWords();
  const { t } = words;
  const tire = presentTire(words, assessment, check);
  const card = useRef<View>(null);
  const scrollTo = useScrollTo();
  const [explained, setExplained] = useState(false);
  useEffect(() => {
    if (summons && card.current) scrollTo(card.current);
  }, [summons, scrollTo]);

  const { position, name, doubt } = tire;
  const hasDetails = editable || tire.status.verdict !== null;
  const remeasure = (groove: Groove, remedy?: Remedy) =>
    router.navigate(routes.remeasure(check.vehicleId, { position, groove }, remedy));
  return (
    <Card ref={card} role="group" aria-label={name}>
      <Row spread>
        <Heading preset="strong">{name}</Heading>
        <StatusChips status={tire.status} />
      </Row>
      {hasDetails && (
        <GrooveRows
          basis={check}
          grooves={tire.grooves}
          onPress={editable ? remeasure : undefined}
        />
      )}
      {tire.advice ? <Text>{tire.advice}</Text> : null}
      {doubt && <Caption>{sentences(doubt.text, !editable && doubt.nextStep)}</Caption>}
      {doubt && editable && (
        <Remedies
          remedies={doubt.remedies}
          onChoose={(remedy) => remeasure(doubt.groove, remedy)}
        />
      )}
      {[...tire.notes, tire.made].map((note) => note && <Caption key={note}>{note}</Caption>)}
      {hasDetails && (
        <Row spread>
          {tire.status.verdict && (
            <Button
              kind="quiet"
              icon={explained ? 'up' : 'down'}
              label={t('why.title')}
              spoken={t('why.spoken', { tire: name })}
              aria-expanded={explained}
              onPress={() => setExplained(!explained)}
            />
          )}
          {editable && (
            <Button
              kind="quiet"
              label={t('extras.title')}
              spoken={t('extras.spoken', { tire: name })}
              onPress={() => router.navigate(routes.extras(check.vehicleId, position))}
            />
          )}
        </Row>
      )}
      {explained && <Why tire={assessment} basis={check} />}
    </Card>
  );
});
