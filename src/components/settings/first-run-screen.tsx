import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { defaultSettings } from '../../core/settings';
import { isCountryCode } from '../../core/tables/countries';
import { Button } from '../../ui/button';
import { Drawing } from '../../ui/drawing';
import { Failure } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';
import { LOGO } from '../drawings/logo';
import { useApp } from '../state/app-context';
import { useAction } from '../state/use-action';
import { CountryField } from './country-field';
import { UnitChoices } from './unit-choices';

export function FirstRunScreen() {
  const { t } = useTranslation();
  const app = useApp();
  const { region } = app.ports.locale;
  const [settings, setSettings] = useState(
    region && isCountryCode(region) ? defaultSettings(region) : null,
  );
  const [tried, setTried] = useState(false);
  const saving = useAction();

  function start() {
    setTried(true);
    if (settings) saving.run(() => app.settings.finishFirstRun(settings));
  }

  const footer = (
    <>
      {tried && !settings && <Failure text={t('firstRun.chooseCountry')} />}
      {saving.failed && <Failure text={t('common.notSaved')} />}
      <Caption>{t('app.disclaimer')}</Caption>
      <Button label={t('firstRun.start')} onPress={start} />
    </>
  );
  return (
    <Screen title={t('app.name')} logo={<Drawing picture={LOGO} scale={1} />} footer={footer}>
      <Heading preset="title">{t('firstRun.title')}</Heading>
      <Text preset="lead">{t('firstRun.text')}</Text>
      <CountryField
        code={settings?.country ?? null}
        hint={t('country.hint')}
        onChange={(code) => setSettings(defaultSettings(code))}
      />
      {settings && (
        <UnitChoices
          settings={settings}
          onChange={(change) => setSettings({ ...settings, ...change })}
        />
      )}
    </Screen>
  );
}
