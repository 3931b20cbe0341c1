import { memo } from 'react';

import type { Verdict } from '../../core/verdict/groove';
import { Chip } from '../../ui/chip';
import { Drawing } from '../../ui/drawing';
import { Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { toneOf, verdictMark, type MarkName } from '../drawings/verdict-mark';
import { verdictName } from '../words/names';
import type { StatusView } from '../words/status';
import { useWords } from '../words/words-context';

export function MarkIcon({ name, size = 18 }: { name: MarkName; size?: number }) {
  const { shape, tint } = useTheme().colors[name === 'warning' ? 'danger' : toneOf(name)];
  return <Drawing picture={verdictMark(name, shape, tint)} scale={size / 24} />;
}

export const VerdictChip = memo(function VerdictChip({ verdict }: { verdict: Verdict | null }) {
  const text = verdictName(useWords(), verdict);
  return <Chip text={text} tone={toneOf(verdict)} icon={verdict && <MarkIcon name={verdict} />} />;
});

export function MarkChips({ marks }: Pick<StatusView, 'marks'>) {
  return marks.map(({ text, warning }) => (
    <Chip
      key={text}
      text={text}
      tone={warning ? 'danger' : 'neutral'}
      icon={warning && <MarkIcon name="warning" />}
    />
  ));
}

export function StatusChips({ status }: { status: StatusView }) {
  return (
    <Row gap="xs">
      <VerdictChip verdict={status.verdict} />
      <MarkChips marks={status.marks} />
    </Row>
  );
}
