import type { CoinId } from '../../core/tables/coins';
import { transformed, type Picture } from '../../ui/shapes';
import type { Palette } from '../../ui/tokens';
import { COIN_FACES } from './coin-faces';

export function coinPicture(coin: CoinId): Picture {
  return {
    width: 44,
    height: 44,
    shapes: transformed('translate(22 22) scale(0.21)', COIN_FACES[coin]),
  };
}

/** The coin on the floor of a groove. The near wall is see-through, so that the landmark shows. */
export function coinInGroovePicture(coin: CoinId, { drawing, ink }: Palette): Picture {
  return {
    width: 280,
    height: 156,
    shapes: [
      { d: 'M0 120h280v24H0Z', fill: drawing, opacity: 0.45 },
      { d: 'M0 143h280v13H0ZM0 120h40v24H0ZM240 120h40v24h-40Z', fill: drawing },
      ...transformed('translate(140 72) scale(0.7)', COIN_FACES[coin]),
      { d: 'M2 120h82M196 120h82', stroke: ink, strokeWidth: 1.5, strokeDasharray: '3 5' },
      { d: 'M238 44v44M230 80l8 9 8-9', stroke: ink, strokeWidth: 2.5 },
    ],
  };
}
