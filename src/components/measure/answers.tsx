import { withoutAnswer } from '../../core/draft/edits';
import { combineAnswers } from '../../core/reading/answers';
import { answersOf } from '../../core/reading/reading';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { answerText } from '../words/names';
import { useWords } from '../words/words-context';
import { Feedback } from './feedback';
import type { Measuring } from './use-measuring';

/** What a groove's coin and wear-bar answers add up to. Each can be dropped. */
export function Answers(measuring: Measuring) {
  const words = useWords();
  const { t } = words;
  const { reading, slot, basis, edit, change } = measuring;
  const answers = reading ? answersOf(reading) : [];
  return (
    <>
      <Feedback {...measuring} />
      {combineAnswers(answers, basis.vehicleType).contradictory && (
        <Notice text={t('why.contradiction')} />
      )}
      <Stack gap="xs">
        {answers.map((answer) => (
          <Row key={answer.test} spread wrap={false}>
            <Text>{answerText(words, answer)}</Text>
            <Button
              kind="quiet"
              label={t('measure.dropAnswer')}
              spoken={t('measure.dropAnswerSpoken', { answer: answerText(words, answer) })}
              onPress={() => edit((draft) => withoutAnswer(draft, slot, answer.test))}
            />
          </Row>
        ))}
        <Button
          kind="small"
          label={t('measure.answerAgain')}
          onPress={() => change({ replies: [] })}
        />
      </Stack>
    </>
  );
}
