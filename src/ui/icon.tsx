import { memo } from 'react';

import { Drawing } from './drawing';
import { useTheme } from './theme';

const PATHS = {
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  down: 'M5 9l7 7 7-7',
  up: 'M5 15l7-7 7 7',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  settings: 'M4 8h16M4 16h16M9 5v6M15 13v6',
  edit: 'M4 20l1-4L16 5l3 3L8 19l-4 1Z',
  share: 'M12 15V4M8 8l4-4 4 4M5 13v7h14v-7',
};
export type IconName = keyof typeof PATHS;

export const Icon = memo(function Icon({
  name,
  size = 24,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  const { colors } = useTheme();
  const shapes = [{ d: PATHS[name], stroke: color ?? colors.ink, strokeWidth: 2 }];
  return <Drawing picture={{ width: 24, height: 24, shapes }} scale={size / 24} />;
});
