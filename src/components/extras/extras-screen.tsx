import { useState } from 'react';

import { CONDITIONS } from '../../core/check';
import { tireAt, type DraftTire, type Slot } from '../../core/draft/draft';
import { withTire } from '../../core/draft/edits';
import { draftDate } from '../../core/draft/to-check';
import { readDotCode } from '../../core/input/dot-code';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { WithSlot, type DraftProps } from '../draft/with-draft';
import { routes, useBack } from '../shell/routes';
import { tireList, tireName } from '../words/names';
import { dotted } from '../words/words';
import { useWords } from '../words/words-context';
import { DotCard } from './dot-card';

export const ExtrasScreen = () => <WithSlot step={Extras} />;

function Extras({ vehicle, draft, edit, slot }: DraftProps & { slot: Slot }) {
  const words = useWords();
  const { t } = words;
  const { largeText } = useTheme();
  const back = useBack(routes.picker(vehicle.id));
  const [tries, setTries] = useState(0);
  const { condition, dotText } = tireAt(draft, slot.position);
  const date = draftDate(draft);
  const change = (values: Partial<DraftTire>) =>
    edit((current) => withTire(current, slot.position, values));
  const finish = () =>
    readDotCode(dotText, date).status === 'refused' ? setTries(tries + 1) : back.onPress();

  return (
    <Screen
      title={dotted(tireName(words, slot.position), t('extras.title'))}
      back={back}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <Caption>{t('extras.hint')}</Caption>
      <Card>
        {CONDITIONS.map((question) => (
          <Row key={question} spread wrap={largeText}>
            <Text preset="label">{t(`extras.${question}`)}</Text>
            <Segmented
              label={t(`extras.${question}`)}
              options={[true, false]}
              labelOf={(yes) => t(yes ? 'common.yes' : 'common.no')}
              value={condition[question]}
              onChange={(yes) =>
                change({
                  condition: { ...condition, [question]: yes },
                })
              }
            />
          </Row>
        ))}
      </Card>
      {Object.values(condition).includes(true) && (
        <Notice
          tone="danger"
          title={t('damage.title')}
          text={t('damage.banner', { tires: tireList(words, [slot]) })}
        />
      )}
      <DotCard
        text={dotText}
        date={date}
        tries={tries}
        onChange={(text) => change({ dotText: text })}
      />
    </Screen>
  );
}
