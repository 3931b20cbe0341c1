import { ExpoRoot } from 'expo-router';

import type { Ports } from '../../core/ports';
import { Providers } from './providers';

const routes = require.context('../../app');

export function Root({ ports }: { ports: Ports }) {
  return (
    <Providers ports={ports}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
