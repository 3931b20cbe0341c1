import { memo } from 'react';

import { Card, Row } from '../../ui/layout';
import { Live } from '../../ui/live';
import { Caption, Heading, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { toneOf } from '../drawings/verdict-mark';
import { MarkChips, MarkIcon } from '../verdict/chips';
import type { AnswerView } from '../words/check';
import { spoken } from '../words/words';

export const Headline = memo(function Headline({
  view: { status, headline, circumstances },
}: {
  view: AnswerView;
}) {
  const { colors, largeText } = useTheme();
  const tone = toneOf(status.verdict);
  const { tint } = colors[tone];
  return (
    <Card style={{ backgroundColor: tint, borderColor: tint }}>
      <Row wrap={largeText}>
        {status.verdict && <MarkIcon name={status.verdict} size={30} />}
        <Heading preset="title" color={tone}>
          {status.label}
        </Heading>
      </Row>
      <Live spoken={spoken(status.spoken, headline.lead)}>
        <Text preset="lead">
          <Text preset="strong">{headline.lead}</Text> {headline.rest}
        </Text>
      </Live>
      {status.marks.length > 0 && (
        <Row gap="xs">
          <MarkChips marks={status.marks} />
        </Row>
      )}
      <Caption>{circumstances}</Caption>
    </Card>
  );
});
