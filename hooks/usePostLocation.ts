import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '@/lib/compose/editor';
import type { Coordinates, Place } from '@/lib/compose/types';
import { locate } from '@/platform/location';
import { composeApi } from '@/store/compose';
import { showMenu } from '@/store/overlays';
import { useRun } from './useRun';

export type LocationStatus = 'idle' | 'finding' | 'denied' | 'unavailable';

interface Nearby {
  point: Coordinates;
  places: Place[];
  error: unknown;
}

/** The location toggle. Coordinates live in this one draft, and only while it is on. */
export function usePostLocation(editor: Editor) {
  const { t } = useTranslation();
  const run = useRun();
  const [status, setStatus] = useState<LocationStatus>('idle');
  const [nearby, setNearby] = useState<Nearby | null>(null);
  // A search that was switched off, or outlived its screen, must change nothing.
  const currentSearch = useRef<object | null>(null);
  useEffect(() => () => void (currentSearch.current = null), []);

  async function turnOn() {
    const search = {};
    currentSearch.current = search;
    setStatus('finding');
    const point = await locate();
    if (currentSearch.current !== search) return;
    if (typeof point === 'string') return setStatus(point);

    const { places, error } = await run(composeApi.endpoints.findPlaces, point).then(
      (found) => ({ places: found, error: undefined }),
      (reason: unknown) => ({ places: [], error: reason }),
    );
    if (currentSearch.current !== search) return;
    editor.change({ location: { ...point, place: places[0] ?? null } });
    setNearby({ point, places, error });
    setStatus('idle');
  }

  function turnOff() {
    currentSearch.current = null;
    editor.change({ location: null });
    setNearby(null);
    setStatus('idle');
  }

  const choosePlace = ({ point, places }: Nearby) =>
    showMenu({
      title: t('compose.location.choose'),
      message: t('compose.location.chooseHint'),
      items: places.map((place) => ({
        label: place.name,
        icon: 'location',
        onPress: () => editor.change({ location: { ...point, place } }),
      })),
    });

  return {
    status,
    /** Why places could not be looked up. */
    error: nearby?.error,
    toggle: (on: boolean) => (on ? void turnOn() : turnOff()),
    choosePlace: nearby && nearby.places.length > 1 ? () => choosePlace(nearby) : undefined,
  };
}
