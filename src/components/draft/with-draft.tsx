import type { ComponentType, ReactNode } from 'react';

import type { Draft, Slot } from '../../core/draft/draft';
import { draftPositions } from '../../core/draft/to-check';
import type { VehicleOverview } from '../../core/garage';
import { Loaded, NotFoundScreen } from '../shell/loaded';
import { useParams } from '../shell/routes';
import { useApp } from '../state/app-context';
import { useVehicle } from '../state/queries';
import { useDraft } from '../state/use-draft';

export interface DraftProps {
  vehicle: VehicleOverview;
  draft: Draft;
  edit: (change: (draft: Draft) => Draft) => void;
}

/** Shows a step of a check, given the vehicle that the address names and its draft. */
export function WithDraft({ children }: { children: (props: DraftProps) => ReactNode }) {
  const { id } = useParams();
  const { drafts } = useApp();
  const draft = useDraft(id);
  return (
    <Loaded query={useVehicle(id)} missing="vehicle">
      {(vehicle) =>
        draft ? (
          children({ vehicle, draft, edit: (change) => drafts.update(id, change) })
        ) : (
          <NotFoundScreen missing="draft" />
        )
      }
    </Loaded>
  );
}

/** The same, for a step whose address also names one of the vehicle's tires. */
export function WithSlot({ step: Step }: { step: ComponentType<DraftProps & { slot: Slot }> }) {
  const { position, groove = 'inner' } = useParams();
  return (
    <WithDraft>
      {(props) =>
        position && draftPositions(props.draft, props.vehicle).includes(position) ? (
          <Step {...props} slot={{ position, groove }} />
        ) : (
          <NotFoundScreen />
        )
      }
    </WithDraft>
  );
}
