import { useTranslation } from 'react-i18next';

import { DEPTH_UNITS } from '../../core/depth/units';
import type { Settings } from '../../core/settings';
import { DISTANCE_UNITS } from '../../core/vehicle';
import { Choice } from '../../ui/segmented';

interface Props {
  settings: Settings;
  distanceHint?: string;
  onChange: (change: Partial<Settings>) => void;
}

export function UnitChoices({ settings, distanceHint, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Choice
        label={t('units.depth')}
        options={DEPTH_UNITS}
        labelOf={(unit) => t(`units.${unit}`)}
        value={settings.depthUnit}
        onChange={(depthUnit) => onChange({ depthUnit })}
      />
      <Choice
        label={t('units.distance')}
        hint={distanceHint}
        options={DISTANCE_UNITS}
        labelOf={(unit) => t(`units.${unit}`)}
        value={settings.distanceUnit}
        onChange={(distanceUnit) => onChange({ distanceUnit })}
      />
    </>
  );
}
