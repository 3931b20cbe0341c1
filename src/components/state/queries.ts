import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApp } from './app-context';

const PAGE_SIZE = 12;

const vehiclesQuery = ({ garage }: ReturnType<typeof useApp>) => ({
  queryKey: ['garage', 'vehicles'],
  queryFn: () => garage.listVehicles(),
});

export const useVehicles = () => useQuery(vehiclesQuery(useApp()));

export function useVehicle(id: string | undefined) {
  return useQuery({
    ...vehiclesQuery(useApp()),
    select: (vehicles) => vehicles.find((vehicle) => vehicle.id === id) ?? null,
  });
}

/** A vehicle's checks, newest first, a page at a time. */
export function useChecks(vehicleId: string) {
  const { garage } = useApp();
  return useInfiniteQuery({
    queryKey: ['garage', 'checks', vehicleId],
    queryFn: ({ pageParam }) => garage.listChecks(vehicleId, PAGE_SIZE, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.seq,
    select: ({ pages }) => pages.flat(),
  });
}

export function useCheck(id: string) {
  const { garage } = useApp();
  return useQuery({ queryKey: ['garage', 'check', id], queryFn: () => garage.getCheck(id) });
}

export function useCheckAt(seq: number) {
  const { garage } = useApp();
  return useQuery({ queryKey: ['garage', 'check', seq], queryFn: () => garage.getCheckAt(seq) });
}

export function useWearHistory(vehicleId: string) {
  const { garage } = useApp();
  return useQuery({
    queryKey: ['garage', 'wear', vehicleId],
    queryFn: () => garage.wearHistory(vehicleId),
    structuralSharing: false,
  });
}

export function usePhotoUri(name: string | null) {
  const { photos } = useApp().ports;
  return useQuery({ queryKey: ['photo', name], queryFn: () => (name ? photos.uriOf(name) : null) });
}
