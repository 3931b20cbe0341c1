import { Card, Row } from '../../ui/layout';
import { Caption, Heading, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { toneOf } from '../drawings/verdict-mark';
import { MarkChips, MarkIcon } from '../verdict/chips';
import type { CheckView } from '../words/check';

export function Headline({ view: { status, headline, circumstances } }: { view: CheckView }) {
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
      <Text preset="lead">
        <Text preset="strong">{headline.lead}</Text> {headline.rest}
      </Text>
      {status.marks.length > 0 && (
        <Row gap="xs">
          <MarkChips marks={status.marks} />
        </Row>
      )}
      <Caption>{circumstances}</Caption>
    </Card>
  );
}
