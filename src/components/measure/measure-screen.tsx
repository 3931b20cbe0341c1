import { useNavigation } from 'expo-router';
import { useState } from 'react';

import type { Slot } from '../../core/draft/draft';
import { isSameSlot, openSlots, slotsOf } from '../../core/draft/progress';
import { METHODS } from '../../core/settings';
import type { HeaderProps } from '../../ui/header';
import { useRoom } from '../../ui/room';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Caption, Text } from '../../ui/text';
import { StorageWarning } from '../draft/storage-warning';
import { WithSlot, type DraftProps } from '../draft/with-draft';
import { Result } from '../result/result-screen';
import { routes, useBack, useParams } from '../shell/routes';
import { useApp } from '../state/app-context';
import { slotName } from '../words/names';
import { useWords } from '../words/words-context';
import { BarPanel } from './bar-panel';
import { CoinPanel } from './coin-panel';
import { GaugeFooter } from './gauge-footer';
import { GaugePanel } from './gauge-panel';
import { PhotoFooter, PhotoPanel } from './photo-panel';
import { ProgressBar } from './progress-bar';
import { QuestionFooter } from './question-footer';
import { SkipFooter, SkipPanel } from './skip-panel';
import { TreadSection } from './tread-section';
import { useMeasuring } from './use-measuring';

const TABS = [...METHODS, 'skip'] as const;

/** `drawingFrom` is the height under which the tread drawing gives way to the tab's own content. */
const PARTS = {
  coin: { Panel: CoinPanel, Footer: QuestionFooter, drawingFrom: 740 },
  bar: { Panel: BarPanel, Footer: QuestionFooter, drawingFrom: 740 },
  gauge: { Panel: GaugePanel, Footer: GaugeFooter, drawingFrom: 610 },
  photo: { Panel: PhotoPanel, Footer: PhotoFooter, drawingFrom: 640 },
  skip: { Panel: SkipPanel, Footer: SkipFooter, drawingFrom: 480 },
};
const PAD_HEIGHT = 140;
const DRAWING_WITH_KEYBOARD_FROM = 500;

type StepProps = DraftProps & { slot: Slot };

export const MeasureScreen = () => <WithSlot step={WholeCheck} />;
export const RemeasureScreen = () => <WithSlot step={OneGroove} />;

/** The result takes the last groove's place directly, which is far quicker than navigating. */
function WholeCheck(props: StepProps) {
  const back = useBack(routes.picker(props.vehicle.id));
  // After a reload the address still names the groove that the walk began at.
  const reloaded = useNavigation().getState()?.index === 0;
  const [start, setStart] = useState(() =>
    reloaded ? openSlots(props.draft, props.vehicle)[0] : props.slot,
  );
  if (!start) return <Result {...props} />;
  return <Measure {...props} slot={start} back={back} onFinish={() => setStart(undefined)} />;
}

function OneGroove(props: StepProps) {
  const back = useBack(routes.result(props.vehicle.id));
  return <Measure {...props} single back={back} onFinish={back.onPress} />;
}

interface Props extends StepProps {
  single?: boolean;
  back: HeaderProps['back'];
  onFinish: () => void;
}

function Measure({ slot: start, single = false, back, onFinish, ...props }: Props) {
  const { vehicle, draft } = props;
  const words = useWords();
  const { t } = words;
  const { settings } = useApp();
  const { remedy } = useParams();
  const measuring = useMeasuring(props, { start, remedy, single, onFinish });
  const { slot, tab } = measuring;
  const { Panel, Footer, drawingFrom } = PARTS[tab];
  const slots = slotsOf(draft, vehicle);
  const done = slots.findIndex((each) => isSameSlot(each, slot)) + 1;
  const room = useRoom();
  const padHeight = tab === 'gauge' && words.unit === '32nds' ? PAD_HEIGHT : 0;
  const hasDrawing =
    room.height >= (room.keyboardUp ? DRAWING_WITH_KEYBOARD_FROM : drawingFrom + padHeight);

  return (
    <Screen
      title={slotName(words, slot, vehicle.type)}
      back={back}
      action={<Text preset="label">{t('picker.progress', { done, total: slots.length })}</Text>}
      footer={<Footer {...measuring} />}
      keyboardClearance={Math.min(240, room.height - 130)}
    >
      <ProgressBar {...measuring} slots={slots} />
      {hasDrawing ? (
        <TreadSection {...measuring} />
      ) : (
        !room.cramped && <Caption>{t(`measure.where.${vehicle.type}.${slot.groove}`)}</Caption>
      )}
      <Segmented
        tabs
        label={t('method.label')}
        options={TABS}
        labelOf={(each) => t(`method.${each}`)}
        value={tab}
        onChange={(next) => {
          measuring.change({ tab: next });
          if (next !== 'skip') settings.remember({ lastMethod: next });
        }}
      />
      <Panel {...measuring} />
      <StorageWarning />
    </Screen>
  );
}
