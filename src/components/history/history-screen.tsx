import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '../../core/vehicle';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Frame } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Loaded, ReadFailure } from '../shell/loaded';
import { routes, useBack, useParams } from '../shell/routes';
import { LoadingScreen } from '../shell/status-screens';
import { useChecks, useVehicle, useWearHistory } from '../state/queries';
import { useWords } from '../words/words-context';
import { CheckRow } from './check-row';
import { Trends } from './trends';

export function HistoryScreen() {
  return (
    <Loaded query={useVehicle(useParams().id)} missing="vehicle">
      {(vehicle) => <History vehicle={vehicle} />}
    </Loaded>
  );
}

function History({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useWords();
  const back = useBack(routes.vehicle(vehicle.id));
  const checks = useChecks(vehicle.id);
  const wear = useWearHistory(vehicle.id);
  if (checks.isPending || wear.isPending) return <LoadingScreen />;
  return (
    <Frame title={t('history.title')} back={back}>
      <List
        data={checks.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.spaced}>
            <CheckRow check={item} />
          </View>
        )}
        onEndReached={() =>
          checks.hasNextPage && void checks.fetchNextPage({ cancelRefetch: false })
        }
        ListHeaderComponent={
          <Stack gap="md" style={styles.spaced}>
            <Heading preset="title">{vehicle.name}</Heading>
            <Heading>{t('trend.title')}</Heading>
            <ReadFailure query={wear} />
            {wear.isSuccess && <Trends history={wear.data} unit={vehicle.distanceUnit} />}
            <Heading>{t('history.checks')}</Heading>
          </Stack>
        }
        ListEmptyComponent={
          checks.isSuccess ? <Text color="muted">{t('history.empty')}</Text> : null
        }
        ListFooterComponent={<ReadFailure query={checks} />}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.md } });
