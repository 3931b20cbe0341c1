import { router } from 'expo-router';
import { memo } from 'react';

import type { VehicleOverview } from '../../core/garage';
import { Drawing } from '../../ui/drawing';
import { LinkCard } from '../../ui/rows';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { blankTires, byVerdict, vehiclePicture } from '../drawings/vehicle';
import { routes } from '../shell/routes';
import { useUnfinishedDate } from '../state/use-draft';
import { useNow } from '../state/use-foreground';
import { StatusChips } from '../verdict/chips';
import { presentStatus } from '../words/status';
import { spoken } from '../words/words';
import { useWords } from '../words/words-context';
import { describeVehicle } from './describe';

export const VehicleCard = memo(function VehicleCard({ vehicle }: { vehicle: VehicleOverview }) {
  const words = useWords();
  const { colors, largeText } = useTheme();
  const { lastCheck } = vehicle;
  const description = describeVehicle(words, vehicle, useNow());
  const unfinished = useUnfinishedDate(vehicle.id) && words.t('vehicle.unfinished');
  const status = lastCheck && presentStatus(words, lastCheck.tires);
  const noChecks = words.t('vehicle.noChecks');
  const tires = lastCheck?.tires.map((tire) => ({ ...byVerdict(tire, colors), mark: null }));
  return (
    <LinkCard
      label={spoken(vehicle.name, description, status?.spoken ?? noChecks, unfinished)}
      onPress={() => router.navigate(routes.vehicle(vehicle.id))}
      leading={
        !largeText && (
          <Drawing
            picture={vehiclePicture(tires ?? blankTires(vehicle, colors), colors)}
            scale={0.3}
          />
        )
      }
    >
      <Text preset="strong">{vehicle.name}</Text>
      <Caption>{description}</Caption>
      {status ? <StatusChips status={status} /> : <Caption>{noChecks}</Caption>}
      {unfinished ? <Text preset="tag">{unfinished}</Text> : null}
    </LinkCard>
  );
});
