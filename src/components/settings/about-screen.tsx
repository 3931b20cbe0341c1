import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';
import { routes, useBack } from '../shell/routes';
import { useApp } from '../state/app-context';

const TOPICS = ['data', 'backups', 'permissions', 'credits'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { version } = useApp().ports.system;
  return (
    <Screen title={t('about.title')} back={useBack(routes.settings)}>
      <Heading preset="title">{t('app.name')}</Heading>
      <Caption>{t('about.version', { version })}</Caption>
      <Text>{t('app.disclaimer')}</Text>
      {TOPICS.map((topic) => (
        <Card key={topic}>
          <Heading preset="strong">{t(`about.${topic}.title`)}</Heading>
          <Text>{t(`about.${topic}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
