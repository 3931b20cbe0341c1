import { withAnswer } from '../../core/draft/edits';
import { readingAt } from '../../core/draft/to-check';
import { givesFigure, type Test } from '../../core/reading/answers';
import { outcomeOf } from '../../core/reading/questions';
import { hasOutcome } from '../../core/reading/reading';
import { judgeGroove } from '../../core/verdict/groove';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Live } from '../../ui/live';
import { Caption, Text } from '../../ui/text';
import { useApp } from '../state/app-context';
import { readingTexts } from '../words/depths';
import { verdictName } from '../words/names';
import { spoken, type Words } from '../words/words';
import { useWords } from '../words/words-context';
import { isAsking, testOf } from './asking';
import { StepButtons } from './step-buttons';
import { useJustChanged } from './use-just-changed';
import type { Measuring } from './use-measuring';

function questionText({ t }: Words, test: Test, index: number): string {
  if (test === 'bar') return t('bar.question');
  return String(t(`coins.${test}.questions`, { returnObjects: true })[index]);
}

/** One yes/no question at a time, within reach of the thumb. */
export function QuestionFooter(measuring: Measuring) {
  const words = useWords();
  const { t } = words;
  const { settings } = useApp();
  const { draft, slot, reading, basis, edit, change } = measuring;
  const replies = measuring.replies ?? [];
  const newQuestion = useJustChanged(replies.length);
  if (!isAsking(measuring)) return <StepButtons {...measuring} />;
  const test = testOf(measuring);
  const question = questionText(words, test, replies.length);

  function reply(yes: boolean) {
    const outcome = outcomeOf(test, [...replies, yes]);
    if (!outcome) return change({ replies: [...replies, yes] });
    const answered = withAnswer(draft, slot, { test, outcome }, basis.vehicleType);
    const result = readingAt(answered, slot, basis.vehicleType);
    edit(() => answered);
    change({ held: result && hasOutcome(result, outcome) ? null : 'unclear' });
    if (test !== 'bar') settings.remember({ lastCoin: test });
  }

  return (
    <>
      {measuring.held === 'unclear' && <Caption role="alert">{t('coin.unclearIgnored')}</Caption>}
      {!measuring.held && reading && (reading.method !== 'landmarks' || !givesFigure(test)) && (
        <Caption>
          {t('measure.replaces', {
            reading: spoken(
              verdictName(words, judgeGroove(reading, basis).verdict),
              readingTexts(words, reading, basis.lines).value,
            ),
          })}
        </Caption>
      )}
      <Live spoken={question}>
        <Text preset="strong">{question}</Text>
      </Live>
      <Row>
        <Button
          grow={1}
          label={t('common.yes')}
          disabled={newQuestion}
          onPress={() => reply(true)}
        />
        <Button
          grow={1}
          label={t('common.no')}
          disabled={newQuestion}
          onPress={() => reply(false)}
        />
      </Row>
      <StepButtons {...measuring} nextKind="small" />
    </>
  );
}
