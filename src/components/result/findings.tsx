import { Fragment, memo } from 'react';

import type { VehicleType } from '../../core/vehicle';
import type { Flag } from '../../core/verdict/flags';
import type { Basis } from '../../core/verdict/lines';
import { Card, Divider } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { LineDetails } from '../legal/line-details';
import { linesUsed } from '../words/lines';
import { flagText } from '../words/notes';
import { useWords } from '../words/words-context';

export const Flags = memo(function Flags({ flags, type }: { flags: Flag[]; type: VehicleType }) {
  const words = useWords();
  if (flags.length === 0) return null;
  return (
    <>
      <Heading>{words.t(`flags.title.${type}`)}</Heading>
      <Card>
        {flags.map((flag) => (
          <Text key={flag.worn}>{flagText(words, flag, type)}</Text>
        ))}
      </Card>
    </>
  );
});

export const LinesUsed = memo(function LinesUsed({ basis }: { basis: Basis }) {
  const words = useWords();
  const title = words.t('lines.title');
  return (
    <>
      <Heading>{title}</Heading>
      <Card gap="md" role="group" aria-label={title}>
        {linesUsed(words, basis).map((line, index) => (
          <Fragment key={line.label}>
            {index > 0 && <Divider />}
            <LineDetails line={line} />
          </Fragment>
        ))}
      </Card>
    </>
  );
});
