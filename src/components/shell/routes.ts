import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Slot } from '../../core/draft/draft';
import { COIN_IDS } from '../../core/tables/coins';
import { GROOVES, POSITIONS, type Position } from '../../core/vehicle';
import type { Remedy } from '../../core/verdict/doubt';

const under = (id: string, page: string, params?: object): Href => ({
  pathname: `/vehicle/[id]${page}`,
  params: { id, ...params },
});

export const routes = {
  vehicles: '/',
  settings: '/settings',
  legal: '/legal',
  about: '/about',
  newVehicle: '/vehicle/new',
  vehicle: (id: string) => under(id, ''),
  editVehicle: (id: string) => under(id, '/edit'),
  history: (id: string) => under(id, '/history'),
  picker: (id: string) => under(id, '/check'),
  measure: (id: string, slot: Slot) => under(id, '/measure', slot),
  /** One groove, and then back to the result. */
  remeasure: (id: string, slot: Slot, remedy?: Remedy) =>
    under(id, '/remeasure', { ...slot, ...(remedy && { remedy }) }),
  photo: (id: string, slot: Slot) => under(id, '/photo', slot),
  extras: (id: string, position: Position) => under(id, '/tire', { position }),
  result: (id: string) => under(id, '/result'),
  saved: (checkId: string): Href => ({ pathname: '/saved/[id]', params: { id: checkId } }),
};

/** This screen's parameters. An address can be typed, so unknown values are dropped. */
export function useParams() {
  const params = useLocalSearchParams();
  const oneOf = <T>(options: readonly T[], name: string) =>
    options.find((each) => each === params[name]);
  return {
    id: String(params.id),
    position: oneOf(POSITIONS, 'position'),
    groove: oneOf(GROOVES, 'groove'),
    remedy: oneOf<Remedy>([...COIN_IDS, 'bar', 'photo', 'gauge'], 'remedy'),
  };
}

/** The header's back button. A screen that was opened by a link goes up to `parent`. */
export function useBack(parent: Href = routes.vehicles) {
  const { t } = useTranslation();
  return {
    label: t('common.back'),
    onPress: () => (router.canGoBack() ? router.back() : router.replace(parent)),
  };
}
