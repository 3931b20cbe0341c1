import { memo, useState } from 'react';

import type { Nm } from '../../core/depth/units';
import type { WearHistory } from '../../core/garage';
import { trendOf, type Trend, type TrendEstimate } from '../../core/trend/trend';
import type { DistanceUnit, Position } from '../../core/vehicle';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Card, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption, Text } from '../../ui/text';
import { ReadFailure } from '../shell/loaded';
import { useApp } from '../state/app-context';
import { useCheckAt } from '../state/queries';
import { tireName } from '../words/names';
import { presentEstimate } from '../words/trend';
import { useWords } from '../words/words-context';
import { RestartDialog } from './restart';
import { TrendPlot } from './trend-plot';

export const Trends = memo(function Trends({
  history,
  unit,
}: {
  history: WearHistory | null;
  unit: DistanceUnit;
}) {
  const { t } = useWords();
  const cards = history?.tires.map(({ position, entries }) => {
    const { recommendedNm } = history.lines;
    return { position, unit, recommendedNm, trend: trendOf(entries, recommendedNm) };
  });
  if (!cards || cards.every(({ trend }) => trend.status === 'none')) {
    const begun = cards?.some(({ trend }) => trend.status === 'none' && trend.usablePoints > 0);
    return <Notice text={t(begun ? 'trend.needsOne' : 'trend.needsTwo')} />;
  }
  return (
    <>
      {cards.map((card) => (
        <TrendCard key={card.position} {...card} />
      ))}
      <Caption>{t('trend.method')}</Caption>
    </>
  );
});

interface CardProps<T = Trend> {
  position: Position;
  trend: T;
  unit: DistanceUnit;
  recommendedNm: Nm;
}

function TrendCard({ trend, ...rest }: CardProps) {
  const words = useWords();
  const { t } = words;
  const name = tireName(words, rest.position);
  return (
    <Card role="group" aria-label={name}>
      <Row spread>
        <Text preset="strong">{name}</Text>
        {trend.status === 'measure-again' && <Chip text={t('trend.measureAgain')} />}
        {trend.status === 'estimate' && trend.lowPrecision && (
          <Chip text={t('trend.lowPrecision')} />
        )}
      </Row>
      {trend.status === 'none' && (
        <Caption>{t(trend.usablePoints > 0 ? 'trend.needsOne' : 'trend.needsTwo')}</Caption>
      )}
      {trend.status === 'measure-again' && <Text>{t(`trend.${trend.reason}`)}</Text>}
      {'seq' in trend && <MarkRisen position={rest.position} seq={trend.seq} />}
      {trend.status === 'estimate' && <Estimate trend={trend} {...rest} />}
    </Card>
  );
}

function Estimate({ trend, unit, recommendedNm }: CardProps<TrendEstimate>) {
  const view = presentEstimate(useWords(), trend, unit, recommendedNm);
  return (
    <>
      <Text preset="heading">{view.rate}</Text>
      <Caption>{view.precision}</Caption>
      <Text>{view.left}</Text>
      <TrendPlot trend={trend} recommendedNm={recommendedNm} labels={view.plot} />
    </>
  );
}

/** Marks a tire on the check where its depth went up. */
function MarkRisen({ position, seq }: { position: Position; seq: number }) {
  const words = useWords();
  const { writes } = useApp();
  const query = useCheckAt(seq);
  const check = query.data;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="small"
        label={words.t('trend.mark')}
        spoken={words.t('trend.markSpoken', { tire: tireName(words, position) })}
        onPress={() => setOpen(true)}
      />
      <ReadFailure query={query} />
      {open && check && (
        <RestartDialog
          tires={check.tires.map((tire) => ({
            ...tire,
            restart: tire.restart || tire.position === position,
          }))}
          onSave={(marked) => writes.setRestarts(check.id, marked)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
