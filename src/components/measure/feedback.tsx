import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { readingAt } from '../../core/draft/to-check';
import type { Basis } from '../../core/verdict/lines';
import { assessGroove } from '../../core/verdict/tire';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { Live } from '../../ui/live';
import { useRoom } from '../../ui/room';
import { Caption, Text } from '../../ui/text';
import { size, space } from '../../ui/tokens';
import { VerdictChip } from '../verdict/chips';
import { Remedies } from '../verdict/remedies';
import { Ruler, rulerEnd, RulerLabels } from '../verdict/ruler';
import { grooveAdvice, presentGroove, type GrooveView } from '../words/groove';
import { rulerLabels } from '../words/lines';
import { grooveName } from '../words/names';
import { capitalized, spoken } from '../words/words';
import { useWords } from '../words/words-context';
import type { Measuring } from './use-measuring';

interface Props extends Measuring {
  placeholder?: string;
  /** Until this groove has a reading, show the gauge value just entered, with Undo. */
  showsPrevious?: boolean;
}

function grooveToShow({ reading, slot, previous, draft, basis, showsPrevious }: Props) {
  if (reading) return assessGroove(slot.groove, reading, basis);
  if (!showsPrevious || !previous) return null;
  const last = readingAt(draft, previous.slot, basis.vehicleType);
  return last?.method === 'gauge' ? assessGroove(previous.slot.groove, last, basis) : null;
}

/** The reading as it was understood, its range and its verdict, as the user enters it. */
export function Feedback(props: Props) {
  const { basis, reading, placeholder, undo, tryRemedy } = props;
  const words = useWords();
  const { t } = words;
  const groove = grooveToShow(props);
  const view = groove && presentGroove(words, groove, basis);
  const advice = groove && grooveAdvice(words, groove, basis);
  const range = view?.range ?? view?.value;

  let figure: string | null | undefined =
    reading?.method === 'gauge' ? view?.value : view?.estimate;
  if (groove && view && !reading) {
    const label = capitalized(grooveName(words, groove.groove, basis.vehicleType));
    figure = t('common.labelled', { label, value: view.value });
  }

  return (
    <Card gap="xs" style={styles.card}>
      <Live spoken={spoken(view?.verdictLabel, figure, range, advice)} style={styles.top}>
        {view && <VerdictChip verdict={view.verdict} />}
        {view && (
          <Text preset="label" style={styles.figure}>
            {figure}
          </Text>
        )}
        {view && !reading ? (
          <Button kind="quiet" label={t('measure.undo')} onPress={undo} />
        ) : (
          <Caption>{range ?? placeholder}</Caption>
        )}
      </Live>
      {reading?.method !== 'no-figure' && <SpokenRuler basis={basis} view={view} />}
      {advice ? <Text aria-live="polite">{advice}</Text> : null}
      {groove?.doubt && <Remedies remedies={groove.doubt.remedies} onChoose={tryRemedy} />}
    </Card>
  );
}

function SpokenRuler({ basis, view }: { basis: Basis; view: GrooveView | null }) {
  const words = useWords();
  const lines = useMemo(() => spoken(...rulerLabels(words, basis)), [words, basis]);
  if (useRoom().cramped) return null;
  const endNm = rulerEnd([view]);
  const label = words.t('ruler.spoken', { reading: view?.range ?? words.t('ruler.empty'), lines });
  return (
    <View accessible role="img" aria-label={label}>
      <Ruler lines={basis.lines} view={view} endNm={endNm} height={28} />
      <RulerLabels basis={basis} endNm={endNm} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: size.touch,
  },
  figure: { flexGrow: 1 },
});
