import { Fragment, memo, useMemo, useState } from 'react';

import type { Check } from '../../core/check';
import type { Position } from '../../core/vehicle';
import { Card, Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { LineDetails } from '../legal/line-details';
import { VerdictDiagram } from '../verdict/diagram';
import { presentCheck } from '../words/check';
import { useWords } from '../words/words-context';
import { Headline } from './headline';
import { TireCard } from './tire-card';

/** A check's answer and then its evidence, the same whether or not it has been saved. */
export const CheckBody = memo(function CheckBody({
  check,
  editable = false,
}: {
  check: Check;
  editable?: boolean;
}) {
  const words = useWords();
  const { t } = words;
  const view = useMemo(() => presentCheck(words, check), [words, check]);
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
      <VerdictDiagram
        tires={view.tires.map(({ assessment, depth }) => ({ ...assessment, depth }))}
        onPress={(position) => setTapped({ position })}
      />
      {view.tires.map((tire) => (
        <TireCard
          key={tire.position}
          check={check}
          tire={tire}
          editable={editable}
          summons={tapped?.position === tire.position ? tapped : null}
        />
      ))}
      {view.flags.length > 0 && (
        <>
          <Heading>{t(`flags.title.${check.vehicleType}`)}</Heading>
          <Card>
            {view.flags.map((flag) => (
              <Text key={flag}>{flag}</Text>
            ))}
          </Card>
        </>
      )}
      <Heading>{t('lines.title')}</Heading>
      <Card gap="md" role="group" aria-label={t('lines.title')}>
        {view.lines.map((line, index) => (
          <Fragment key={line.label}>
            {index > 0 && <Divider />}
            <LineDetails line={line} />
          </Fragment>
        ))}
      </Card>
    </>
  );
});
