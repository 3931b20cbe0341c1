import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { readingAt } from '../../core/draft/to-check';
import { assessGroove } from '../../core/verdict/tire';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { Live } from '../../ui/live';
import { useRoom } from '../../ui/room';
import { Caption, Text } from '../../ui/text';
import { size, space } from '../../ui/tokens';
import { VerdictChip } from '../verdict/chips';
import { Remedies } from '../verdict/remedies';
import { Ruler, rulerEnd, RulerLabels } from '../verdict/ruler';
import { grooveAdvice, presentGroove } from '../words/groove';
import { rulerLabels } from '../words/lines';
import { grooveName } from '../words/names';
import { capitalized, sentences, spoken } from '../words/words';
import { useWords } from '../words/words-context';
import type { Measuring } from './use-measuring';

interface Props extends Measuring {
  placeholder?: string;
  /** Until this groove has a reading, show the gauge value just entered, with Undo. */
  showsPrevious?: boolean;
}

/** The reading as it was understood, its range and its verdict, as the user enters it. */
export function Feedback({ placeholder, showsPrevious, ...measuring }: Props) {
  const { draft, basis, previous } = measuring;
  const words = useWords();
  const { t } = words;
  const { cramped } = useRoom();
  const lines = useMemo(() => spoken(...rulerLabels(words, basis)), [words, basis]);

  const last =
    showsPrevious &&
    !measuring.reading &&
    previous &&
    readingAt(draft, previous.slot, basis.vehicleType);
  const undoable = last && last.method === 'gauge' ? { reading: last, slot: previous.slot } : null;
  const { reading, slot } = undoable ?? measuring;
  const groove = reading && assessGroove(slot.groove, reading, basis);
  const view = groove && presentGroove(words, groove, basis);
  const advice = groove && grooveAdvice(words, groove, basis);
  const name = capitalized(grooveName(words, slot.groove, basis.vehicleType));
  const summary =
    view && spoken(view.verdictLabel, view.estimate && view.value, view.range ?? view.value);

  return (
    <Card gap="xs" style={styles.card}>
      <Live spoken={sentences(summary, advice)}>
        <Row spread style={styles.top}>
          {view ? (
            <>
              <Row>
                <VerdictChip verdict={view.verdict} />
                {view.estimate && (
                  <Text preset="label">
                    {undoable
                      ? t('common.labelled', { label: name, value: view.value })
                      : reading?.method === 'photo'
                        ? view.estimate
                        : view.value}
                  </Text>
                )}
              </Row>
              {undoable ? (
                <Button kind="quiet" label={t('measure.undo')} onPress={measuring.undo} />
              ) : (
                <Caption>{view.range ?? view.value}</Caption>
              )}
            </>
          ) : (
            <Caption>{placeholder}</Caption>
          )}
        </Row>
      </Live>
      {!cramped && reading?.method !== 'no-figure' && (
        <View
          accessible
          role="img"
          aria-label={t('ruler.spoken', {
            reading: view?.range ?? t('ruler.empty'),
            lines,
          })}
        >
          <Ruler lines={basis.lines} view={view} endNm={rulerEnd([view])} height={28} />
          <RulerLabels basis={basis} endNm={rulerEnd([view])} />
        </View>
      )}
      {advice ? <Text aria-live="polite">{advice}</Text> : null}
      <Remedies remedies={groove?.doubt?.remedies ?? []} onChoose={measuring.tryRemedy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: space.md },
  top: { minHeight: size.touch, rowGap: 0, alignContent: 'center' },
});
