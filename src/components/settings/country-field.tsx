import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';

import { countryOf } from '../../core/tables/countries';
import { Icon } from '../../ui/icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Frame } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CountryList } from './country-list';

interface Props {
  code: string | null;
  hint: string;
  onChange: (code: string) => void;
}

export function CountryField({ code, hint, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const label = t('country.label');
  const value = code ? countryOf(code).name : t('country.choose');
  return (
    <Stack>
      <Text preset="label">{label}</Text>
      <Touchable label={t('common.labelled', { label, value })} onPress={() => setOpen(true)}>
        <Card>
          <Row spread wrap={false}>
            <Text preset="lead">{value}</Text>
            <Icon name="forward" size={20} />
          </Row>
        </Card>
      </Touchable>
      <Caption>{hint}</Caption>
      {open && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={label}
          onRequestClose={close}
        >
          <Frame
            inModal
            title={t('country.choose')}
            back={{ label: t('common.back'), onPress: close }}
          >
            <CountryList
              firstCode={code}
              renderCountry={(country) => (
                <Touchable
                  label={country.name}
                  style={styles.country}
                  onPress={() => {
                    close();
                    onChange(country.code);
                  }}
                >
                  <Row spread wrap={false}>
                    <Text preset="lead">{country.name}</Text>
                    {country.code === code && <Icon name="check" />}
                  </Row>
                </Touchable>
              )}
            />
          </Frame>
        </Modal>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ country: { paddingVertical: space.md } });
