import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { searchCountries, type Country } from '../../core/tables/countries';
import { Field } from '../../ui/field';
import { List } from '../../ui/list';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

interface Props {
  firstCode: string | null;
  renderCountry: (country: Country) => ReactElement;
  /** Shown above the countries until a search starts. */
  intro?: ReactElement;
}

export function CountryList({ firstCode, renderCountry, intro }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => searchCountries(query, firstCode), [query, firstCode]);
  const label = t('country.search');
  return (
    <>
      <View style={styles.search}>
        <Field
          labelHidden
          label={label}
          placeholder={label}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <List
        key={query}
        data={countries}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => renderCountry(item)}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={query ? null : intro}
        ListEmptyComponent={<Text color="muted">{t('country.noMatch')}</Text>}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
