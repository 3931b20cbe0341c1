import { memo, useMemo, useState, type ReactNode } from 'react';

import type { Check } from '../../core/check';
import type { Position } from '../../core/vehicle';
import { Staged } from '../../ui/staged';
import { Notice } from '../../ui/notice';
import { VerdictDiagram } from '../verdict/diagram';
import { presentAnswer, type AnswerView } from '../words/check';
import { lowestDepthText } from '../words/tire';
import { useWords } from '../words/words-context';
import { CheckLinks } from './check-links';
import { Flags, LinesUsed } from './findings';
import { Headline } from './headline';
import { TireCard } from './tire-card';

interface Props {
  check: Check;
  editable?: boolean;
  /** Rows for what can still be changed. */
  children: ReactNode;
}

/** A check's answer and then its evidence, the same whether or not it has been saved. */
export function CheckBody({ check, editable = false, children }: Props) {
  const words = useWords();
  const view = useMemo(() => presentAnswer(words, check), [words, check]);
  /** A new object for each tap, so that tapping the same tire again goes there again. */
  const [tapped, setTapped] = useState<{ position: Position } | null>(null);
  const warnings = view.warnings.map((warning) => (
    <Notice key={warning.title} tone="danger" {...warning} />
  ));
  // Where the tread is good, damage or age is the answer.
  const warningsLead = view.status.verdict === 'good';
  return (
    <>
      {warningsLead && warnings}
      <Headline view={view} />
      {!warningsLead && warnings}
      <Staged>
        <DepthDiagram view={view} onTap={setTapped} />
        {view.assessment.tires.map((tire) => (
          <TireCard
            key={tire.position}
            check={check}
            assessment={tire}
            editable={editable}
            summons={tapped?.position === tire.position ? tapped : null}
          />
        ))}
        <Flags flags={view.assessment.flags} type={check.vehicleType} />
        <LinesUsed basis={check} />
        <CheckLinks>{children}</CheckLinks>
      </Staged>
    </>
  );
}

const DepthDiagram = memo(function DepthDiagram({
  view,
  onTap,
}: {
  view: AnswerView;
  onTap: (tap: { position: Position }) => void;
}) {
  const words = useWords();
  const tires = view.assessment.tires.map((tire) => ({
    ...tire,
    depth: lowestDepthText(words, tire, view.check),
  }));
  return <VerdictDiagram tires={tires} onPress={(position) => onTap({ position })} />;
});
