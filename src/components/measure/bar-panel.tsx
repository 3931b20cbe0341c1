import { fromMm } from '../../core/depth/units';
import { WEAR_BAR_MM } from '../../core/reading/answers';
import { Drawing } from '../../ui/drawing';
import { Row, Stack } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { barPicture, markerPicture } from '../drawings/tread';
import { roughDepthText } from '../words/depths';
import { sentences } from '../words/words';
import { useWords } from '../words/words-context';
import { Answers } from './answers';
import { isAsking } from './asking';
import type { Measuring } from './use-measuring';

export function BarPanel(measuring: Measuring) {
  const words = useWords();
  const { t } = words;
  const { colors } = useTheme();
  if (!isAsking(measuring)) return <Answers {...measuring} />;
  const depth = roughDepthText(words, fromMm(WEAR_BAR_MM[measuring.vehicle.type]));
  return (
    <>
      <Drawing picture={markerPicture(colors)} label={t('bar.findDrawing')} />
      <Text>{t('bar.find')}</Text>
      <Row wrap={false}>
        {(['flush', 'above'] as const).map((state) => (
          <Stack key={state} grow gap="xs">
            <Drawing
              picture={barPicture(state === 'flush', colors)}
              label={t(`bar.${state}Drawing`)}
            />
            <Text preset="tag" align="center">
              {t(`bar.${state}`)}
            </Text>
          </Stack>
        ))}
      </Row>
      <Caption>{sentences(t('bar.lowest'), t('bar.height', { depth }))}</Caption>
    </>
  );
}
