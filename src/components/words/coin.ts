import { fromMm } from '../../core/depth/units';
import { COINS, type CoinId } from '../../core/tables/coins';
import { roughDepthText } from './depths';
import { sourceText } from './lines';
import { dotted, sentences, type Words } from './words';

/** The depths that a coin marks, and who says so. */
export function coinFacts(words: Words, id: CoinId): string {
  const { t } = words;
  const coin = COINS[id];
  const depths = Object.values(coin.bands ?? {}).flatMap(({ underMm }) =>
    underMm ? roughDepthText(words, fromMm(underMm)) : [],
  );
  return sentences(
    coin.bands ? t('coin.depth', { depths: words.list(depths) }) : t('coin.noFigure'),
    dotted(
      t('common.labelled', { label: t('coin.source'), value: sourceText(words, coin) }),
      coin.secondary && t('lines.secondary'),
    ),
  );
}
