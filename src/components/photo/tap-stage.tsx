import { useReducer } from 'react';

import type { Capture } from '../../core/ports';
import { isCoinTooSmall, measurePhoto, type Taps } from '../../core/reading/photo';
import { photoReading, type PhotoMeasurement } from '../../core/reading/reading';
import type { CoinId } from '../../core/tables/coins';
import type { LineDepths } from '../../core/verdict/lines';
import { Button, IconButton } from '../../ui/button';
import type { HeaderProps } from '../../ui/header';
import { Row, Stack } from '../../ui/layout';
import { Live } from '../../ui/live';
import { Failure } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Choice } from '../../ui/segmented';
import { Caption, Text } from '../../ui/text';
import { useAction } from '../state/use-action';
import { readingTexts } from '../words/depths';
import { useWords } from '../words/words-context';
import { usePictureSize } from './picture-size';
import { TapCanvas } from './tap-canvas';
import { imagePxPerPoint, POINTS, startTapping, tapReducer } from './tapping';

const ZOOM_STEP = 1.4;
const NAMES = ['rimTop', 'rimBottom', 'grooveBottom', 'tread'] as const;

interface Props {
  header: HeaderProps;
  coin: CoinId;
  lines: LineDepths;
  capture: Capture;
  /** Stores the photo, and resolves to its name. */
  keepPhoto: () => Promise<string>;
  onRetake: () => void;
  onAccept: (measurement: PhotoMeasurement) => void;
}

export function TapStage({ header, coin, lines, capture, keepPhoto, onRetake, onAccept }: Props) {
  const words = useWords();
  const { t } = words;
  const [state, dispatch] = useReducer(tapReducer, startTapping(capture, usePictureSize()));
  const keeping = useAction();
  const zoom = (factor: number) => dispatch({ type: 'zoom', factor, finger: [0, 0] });

  const next = POINTS[(state.drag?.before ?? state.points).length];
  const taps = state.points.map(({ at }) => at) as Taps;
  const result = next === undefined ? measurePhoto(coin, taps, imagePxPerPoint(state)) : null;
  const tooSmall = next === 2 && isCoinTooSmall(taps[0], taps[1], 1 / state.scale);
  const refusal = result?.status === 'refused' ? result.cause : tooSmall && 'small-coin';
  const measured = result?.status === 'read' && {
    valueNm: result.valueNm,
    errorNm: result.errorNm,
    coinId: coin,
    taps,
    photoName: null,
  };
  const estimate = measured && readingTexts(words, photoReading(measured), lines).estimate;
  const prompt = next === undefined ? t('photo.adjust') : t(`photo.point.${NAMES[next]}.ask`);
  const message = refusal ? t(`photo.refused.${refusal}`) : prompt;

  const footer = (
    <>
      {keeping.failed && measured && (
        <>
          <Failure text={t('photo.notKept')} />
          <Button
            kind="secondary"
            label={t('photo.useWithout')}
            onPress={() => onAccept(measured)}
          />
        </>
      )}
      <Row>
        <Button kind="secondary" grow={1} label={t('photo.retake')} onPress={onRetake} />
        {next === 2 ? (
          <Button grow={2} label={t('photo.seated')} onPress={() => dispatch({ type: 'seat' })} />
        ) : (
          <Button
            grow={2}
            label={t('photo.use')}
            disabled={!measured || keeping.busy}
            onPress={() =>
              measured &&
              keeping.run(async () => onAccept({ ...measured, photoName: await keepPhoto() }))
            }
          />
        )}
      </Row>
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      <TapCanvas capture={capture} coin={coin} state={state} dispatch={dispatch} />
      <Row wrap={false} gap="xs">
        <Stack grow>
          <Live spoken={estimate || message}>
            {estimate ? <Text preset="title">{estimate}</Text> : null}
            <Text preset={estimate ? 'small' : 'label'} color={refusal ? 'danger' : 'ink'}>
              {message}
            </Text>
          </Live>
        </Stack>
        <Stack gap="xs">
          <IconButton icon="plus" label={t('photo.zoomIn')} onPress={() => zoom(ZOOM_STEP)} />
          <IconButton icon="minus" label={t('photo.zoomOut')} onPress={() => zoom(1 / ZOOM_STEP)} />
        </Stack>
      </Row>
      {next === undefined && (
        <Choice
          label={t('photo.pointToMove')}
          options={POINTS}
          labelOf={(index) => t(`photo.point.${NAMES[index]}.name`)}
          value={POINTS.find((index) => index === state.selected) ?? null}
          onChange={(index) => dispatch({ type: 'select', index })}
        />
      )}
      <Caption>{t('photo.caveat')}</Caption>
    </Screen>
  );
}
