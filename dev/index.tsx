import { registerRootComponent } from 'expo';
import * as SQLite from 'expo-sqlite';

import { Root } from '../src/components/shell/root';
import type { Ports } from '../src/core/ports';
import { browserPorts } from './browser-ports';
import { withSampleGarage } from './sample/garage';

declare global {
  /** A browser test sets this before the page loads, to hand in stand-ins of its own. */
  var wearlineStandIns: ((ports: Ports, sqlite: typeof SQLite) => Partial<Ports>) | undefined;
}

const own = process.env.EXPO_PUBLIC_SAMPLE
  ? withSampleGarage(browserPorts('wearline-sample'))
  : browserPorts('wearline');
const ports = { ...own, ...globalThis.wearlineStandIns?.(own, SQLite) };

registerRootComponent(() => <Root ports={ports} />);
