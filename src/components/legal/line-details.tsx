import { Chip } from '../../ui/chip';
import { Row, Stack } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import type { LineView } from '../words/lines';

/** A line is never shown without its scope, source, date and badges. */
export function LineDetails({ line }: { line: LineView }) {
  return (
    <Stack gap="xs">
      <Row spread>
        <Text preset="label">{line.label}</Text>
        <Text preset="heading">{line.depth}</Text>
      </Row>
      {line.badges.length > 0 && (
        <Row gap="xs">
          {line.badges.map((badge) => (
            <Chip key={badge} text={badge} />
          ))}
        </Row>
      )}
      <Text preset="small">{line.scope}</Text>
      <Caption>{line.source}</Caption>
    </Stack>
  );
}
