import { StyleSheet } from 'react-native';

import type { Vehicle } from '../../core/vehicle';
import { Drawing } from '../../ui/drawing';
import { Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { blankTires, vehiclePicture } from '../drawings/vehicle';

interface Props {
  vehicle: Pick<Vehicle, 'type' | 'hasSpare'>;
  title: string;
  text: string;
}

/** An empty state: a vehicle with no verdicts yet, and what to do about it. */
export function Unchecked({ vehicle, title, text }: Props) {
  const { colors, narrow } = useTheme();
  return (
    <Stack gap="md" style={styles.centered}>
      <Drawing
        picture={vehiclePicture(blankTires(vehicle, colors), colors)}
        scale={narrow ? 0.6 : 0.9}
      />
      <Heading align="center">{title}</Heading>
      <Text align="center" color="muted">
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', paddingVertical: space.xl } });
