import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import type { Country } from '../../core/tables/countries';
import { rulesOfCountry } from '../../core/tables/legal-rules';
import { Chip } from '../../ui/chip';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { Frame } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { space } from '../../ui/tokens';
import { CountryList } from '../settings/country-list';
import { routes, useBack } from '../shell/routes';
import { useSettings } from '../state/app-context';
import { presentRule } from '../words/lines';
import { dotted } from '../words/words';
import { useWords } from '../words/words-context';
import { LineDetails } from './line-details';

export function LegalScreen() {
  const { t } = useWords();
  const settings = useSettings();
  return (
    <Frame title={t('legal.title')} back={useBack(routes.settings)}>
      <CountryList
        firstCode={settings.country}
        renderCountry={(country) => (
          <CountryCard country={country} isOwn={country.code === settings.country} />
        )}
        intro={
          <Stack style={styles.spaced}>
            <Caption>{t('legal.badgeMeaning')}</Caption>
            <Caption>{t('legal.dateMeaning')}</Caption>
          </Stack>
        }
      />
    </Frame>
  );
}

function CountryCard({ country, isOwn }: { country: Country; isOwn: boolean }) {
  const words = useWords();
  const { t } = words;
  return (
    <Card style={styles.spaced}>
      <Row spread>
        <Heading>{country.name}</Heading>
        {isOwn && <Chip text={t('legal.yours')} />}
      </Row>
      {rulesOfCountry(country.code).map((rule, index) => {
        const kind = t(`legal.kind.${rule.vehicleType}`);
        const label = rule.season === 'winter' ? t('legal.winterKind', { kind }) : kind;
        const edition = rule.edition && t('legal.edition', { edition: rule.edition });
        return (
          <Fragment key={index}>
            <Divider />
            <LineDetails line={presentRule(words, rule, label)} />
            <Caption selectable>
              {dotted(edition, t('legal.readAt', { address: rule.readAt }))}
            </Caption>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ spaced: { marginBottom: space.md } });
