import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';

import { ageOn, readDotCode } from '../../core/input/dot-code';
import { Drawing } from '../../ui/drawing';
import { Field } from '../../ui/field';
import { font } from '../../ui/fonts';
import { Card } from '../../ui/layout';
import { Live } from '../../ui/live';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { brand } from '../../ui/tokens';
import { sidewallPicture } from '../drawings/tread';
import { ageTexts } from '../words/notes';
import { useWords } from '../words/words-context';

interface Props {
  text: string;
  date: string;
  /** How often the user has tried to leave with this field unreadable. */
  tries: number;
  onChange: (text: string) => void;
}

export function DotCard({ text, date, tries, onChange }: Props) {
  const words = useWords();
  const { t } = words;
  const field = useRef<TextInput>(null);
  const [leftAt, setLeftAt] = useState(text);
  useEffect(() => {
    if (tries > 0) field.current?.focus();
  }, [tries]);

  const result = readDotCode(text, date);
  const finished = tries > 0 || leftAt === text || text.trim().length >= 4;
  const age = result.status === 'read' && ageTexts(words, ageOn(result.code, date));
  return (
    <Card>
      <Sidewall />
      <Field
        ref={field}
        label={t('dot.label')}
        preset="heading"
        keyboardType="number-pad"
        value={text}
        onChangeText={onChange}
        onBlur={() => setLeftAt(text)}
        hint={age ? undefined : t('dot.where')}
        error={result.status === 'refused' && finished ? t(`dot.refused.${result.cause}`) : null}
      />
      {age && (
        <Live spoken={age.made}>
          <Text preset="label">{age.made}</Text>
          {age.advice ? <Text>{age.advice}</Text> : null}
        </Live>
      )}
    </Card>
  );
}

function Sidewall() {
  const { t } = useWords();
  const { colors } = useTheme();
  const picture = sidewallPicture(colors);
  const lettering = { y: 57, fontFamily: font.condensed, fontSize: 20 };
  return (
    <View>
      <Drawing picture={picture} label={t('dot.drawing')} />
      <Svg
        aria-hidden
        width="100%"
        height={picture.height}
        viewBox={`0 0 ${picture.width} ${picture.height}`}
        style={StyleSheet.absoluteFill}
      >
        <SvgText {...lettering} x={172} textAnchor="end" fill={colors.muted}>
          {t('dot.sample.start')}
        </SvgText>
        <Rect
          x={180}
          y={36}
          width={62}
          height={28}
          rx={14}
          fill={brand.highlight}
          stroke={brand.ink}
        />
        <SvgText {...lettering} x={211} textAnchor="middle" fill={brand.ink}>
          {t('dot.sample.end')}
        </SvgText>
      </Svg>
    </View>
  );
}
