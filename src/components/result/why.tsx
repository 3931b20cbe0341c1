import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { answersOf } from '../../core/reading/reading';
import { WHY_REPLACE_EARLY } from '../../core/tables/guidance';
import type { Basis } from '../../core/verdict/lines';
import type { TireAssessment } from '../../core/verdict/tire';
import { Divider, Stack } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { radius } from '../../ui/tokens';
import { LineDetails } from '../legal/line-details';
import { usePhotoUri } from '../state/queries';
import { coinFacts } from '../words/coin';
import { reasoningText } from '../words/groove';
import { presentLines } from '../words/lines';
import { grooveName, testName } from '../words/names';
import { factText } from '../words/notes';
import { capitalized } from '../words/words';
import { useWords } from '../words/words-context';

/** Each reading, its range, the lines it met or crossed, and where those lines come from. */
export function Why({ tire: { grooves, advice }, basis }: { tire: TireAssessment; basis: Basis }) {
  const words = useWords();
  const { t } = words;
  const { legal, recommended } = presentLines(words, basis);
  const tests = new Set(
    grooves.flatMap(({ reading }) => answersOf(reading)).map(({ test }) => test),
  );
  const mayBeLegal = advice?.best !== 'below';
  return (
    <Stack gap="md">
      <Caption>{t('why.worstDecides')}</Caption>
      {grooves.map((groove) => {
        const name = grooveName(words, groove.groove, basis.vehicleType);
        return (
          <Stack key={name} gap="xs">
            <Text preset="label">{capitalized(name)}</Text>
            <Text>{reasoningText(words, groove, basis)}</Text>
            {groove.reading.method === 'photo' && (
              <Photo name={groove.reading.photoName} label={t('why.photo', { groove: name })} />
            )}
          </Stack>
        );
      })}
      {[...tests].map(
        (test) =>
          test !== 'bar' && (
            <Caption key={test}>
              {t('common.labelled', {
                label: testName(words, test),
                value: coinFacts(words, test),
              })}
            </Caption>
          ),
      )}
      <Divider />
      <LineDetails line={legal} />
      {mayBeLegal && <LineDetails line={recommended} />}
      {mayBeLegal && advice?.worst !== 'good' && (
        <Stack gap="xs">
          <Text preset="label">{t('why.early')}</Text>
          {WHY_REPLACE_EARLY.map((fact) => (
            <Text key={fact.source} preset="small">
              {factText(words, fact)}
            </Text>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

function Photo({ name, label }: { name: string | null; label: string }) {
  const { t } = useWords();
  const { data: uri, isPending } = usePhotoUri(name);
  if (!uri) return !isPending && <Caption>{t('why.photoMissing')}</Caption>;
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri }}
      cachePolicy="none"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({ photo: { height: 160, borderRadius: radius.inner } });
