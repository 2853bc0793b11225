import { useDispatch, useSelector } from 'react-redux';
import type { Preferences } from '@/lib/preferences';
import { preferencesSlice, setPreferences } from '@/store/preferences';

export function usePreferences() {
  const dispatch = useDispatch();
  const preferences: Preferences = useSelector(preferencesSlice.selectSlice);
  const change = (changes: Partial<Preferences>) => void dispatch(setPreferences(changes));
  return [preferences, change] as const;
}
