import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COIN_IDS, type CoinId } from '../../core/tables/coins';
import { countryOf } from '../../core/tables/countries';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Drawing } from '../../ui/drawing';
import { Icon, type IconName } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { coinPicture } from '../drawings/coin';
import { useApp, useSettings } from '../state/app-context';
import type { Measuring } from './use-measuring';

export function CoinChooser({ coin, change }: Measuring) {
  const { t } = useTranslation();
  const { settings } = useApp();
  const ownFirst = new Set([...countryOf(useSettings().country).coins, ...COIN_IDS]);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function choose(chosen: CoinId) {
    close();
    change({ coin: chosen });
    settings.remember({ lastCoin: chosen });
  }

  return (
    <>
      <Touchable
        label={t('coin.change', { coin: t(`coins.${coin}.name`) })}
        onPress={() => setOpen(true)}
      >
        <CoinName coin={coin} icon="down" />
      </Touchable>
      {open && (
        <Dialog title={t('coin.choose')} onClose={close}>
          <Stack role="radiogroup" aria-label={t('coin.choose')}>
            {[...ownFirst].map((each) => (
              <Touchable
                key={each}
                role="radio"
                aria-checked={each === coin}
                label={t(`coins.${each}.name`)}
                onPress={() => choose(each)}
              >
                <CoinName coin={each} icon={each === coin ? 'check' : null} />
              </Touchable>
            ))}
          </Stack>
          <Button kind="secondary" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}

function CoinName({ coin, icon }: { coin: CoinId; icon: IconName | null }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" wrap={false}>
      <Drawing picture={coinPicture(coin)} scale={0.9} />
      <Text preset="strong">{t(`coins.${coin}.name`)}</Text>
      {icon && <Icon name={icon} size={20} />}
    </Row>
  );
}
