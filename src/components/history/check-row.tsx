import { router } from 'expo-router';
import { memo } from 'react';

import type { CheckSummary } from '../../core/garage';
import { Row } from '../../ui/layout';
import { LinkCard } from '../../ui/rows';
import { Caption, Text } from '../../ui/text';
import { routes } from '../shell/routes';
import { StatusChips } from '../verdict/chips';
import { odometerText } from '../words/names';
import { presentStatus } from '../words/status';
import { spoken } from '../words/words';
import { useWords } from '../words/words-context';

export const CheckRow = memo(function CheckRow({ check }: { check: CheckSummary }) {
  const words = useWords();
  const [date, odometer] = [words.date(check.date), odometerText(words, check)];
  const status = presentStatus(words, check.tires);
  return (
    <LinkCard
      label={spoken(date, odometer, status.spoken)}
      onPress={() => router.navigate(routes.saved(check.id))}
    >
      <Row spread>
        <Text preset="label">{date}</Text>
        <Caption>{odometer}</Caption>
      </Row>
      <StatusChips status={status} />
    </LinkCard>
  );
});
