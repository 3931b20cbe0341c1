import { useTranslation } from 'react-i18next';

import { Drawing } from '../../ui/drawing';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { holdPicture } from '../drawings/tread';

export function HowToHold() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Drawing picture={holdPicture(colors)} label={t('photo.howDrawing')} />
      <Text>{t('photo.how')}</Text>
      <Caption>{t('photo.caveat')}</Caption>
    </>
  );
}
