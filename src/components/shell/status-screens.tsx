import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { OpenFailure } from '../../core/garage';
import type { Ports } from '../../core/ports';
import { Button } from '../../ui/button';
import { Drawing } from '../../ui/drawing';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { themedStyles, useTheme } from '../../ui/theme';
import { LOGO } from '../drawings/logo';

export type Missing = 'page' | 'vehicle' | 'check' | 'draft';
type Trouble = OpenFailure | Missing | 'crash' | 'read';

export function LoadingScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="main" style={useStyles().loading}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
    </View>
  );
}

/** Says what is wrong. The children are the ways on. */
export function TroubleScreen({ trouble, children }: { trouble: Trouble; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('app.name')} logo={<Drawing picture={LOGO} scale={1} />} footer={children}>
      <Heading preset="title">{t(`trouble.${trouble}.title`)}</Heading>
      <Text preset="lead">{t(`trouble.${trouble}.text`)}</Text>
    </Screen>
  );
}

export function ReloadScreen({ trouble, ports }: { trouble: Trouble; ports: Ports }) {
  const { t } = useTranslation();
  return (
    <TroubleScreen trouble={trouble}>
      <Button label={t('trouble.reload')} onPress={() => void ports.system.reload()} />
    </TroubleScreen>
  );
}

const useStyles = themedStyles((colors) => ({
  loading: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
