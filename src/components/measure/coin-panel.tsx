import { Drawing } from '../../ui/drawing';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { coinInGroovePicture } from '../drawings/coin';
import { coinFacts } from '../words/coin';
import { sentences } from '../words/words';
import { useWords } from '../words/words-context';
import { Answers } from './answers';
import { isAsking } from './asking';
import { CoinChooser } from './coin-chooser';
import type { Measuring } from './use-measuring';

export function CoinPanel(measuring: Measuring) {
  const words = useWords();
  const { t } = words;
  const { colors } = useTheme();
  const { coin } = measuring;
  const label = t('coin.drawing', {
    coin: t(`coins.${coin}.name`),
    landmark: t(`coins.${coin}.landmark`),
  });
  return (
    <>
      <CoinChooser {...measuring} />
      {isAsking(measuring) ? (
        <>
          <Drawing picture={coinInGroovePicture(coin, colors)} label={label} />
          <Text>{sentences(t(`coins.${coin}.how`), t('coin.key'))}</Text>
        </>
      ) : (
        <Answers {...measuring} />
      )}
      <Caption>{coinFacts(words, coin)}</Caption>
    </>
  );
}
