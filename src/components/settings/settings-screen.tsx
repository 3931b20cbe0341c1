import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settings } from '../../core/settings';
import { Card, Divider } from '../../ui/layout';
import { Failure } from '../../ui/notice';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { LegalLink } from '../legal/legal-link';
import { routes, useBack } from '../shell/routes';
import { useApp, useSettings } from '../state/app-context';
import { CountryField } from './country-field';
import { ReminderCard } from './reminder-card';
import { UnitChoices } from './unit-choices';

export function SettingsScreen() {
  const { t } = useTranslation();
  const app = useApp();
  const settings = useSettings();
  const [failed, setFailed] = useState(false);
  const watch = (write: Promise<void>) =>
    void write.then(
      () => setFailed(false),
      () => setFailed(true),
    );
  const change = (values: Partial<Settings>) => watch(app.settings.change(values));
  return (
    <Screen
      title={t('settings.title')}
      back={useBack()}
      footer={failed && <Failure text={t('common.notSaved')} />}
    >
      <CountryField
        code={settings.country}
        hint={t('settings.countryHint')}
        onChange={(country) => change({ country, lastCoin: null })}
      />
      <UnitChoices settings={settings} distanceHint={t('units.distanceHint')} onChange={change} />
      <ReminderCard onToggle={(on) => watch(app.reminder.turn(on))} />
      <Card>
        <LegalLink />
        <Divider />
        <LinkRow label={t('about.title')} onPress={() => router.navigate(routes.about)} />
      </Card>
      <Caption>{t('app.disclaimer')}</Caption>
    </Screen>
  );
}
