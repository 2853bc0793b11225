import { usePreferences } from '@/hooks/usePreferences';
import { useScheme } from '../ui/theme/Theme';
import { colorsOf } from '../ui/theme/tokens';

const COMPANIONS = ['violet', 'emerald', 'amber'] as const;

/** Colours for the parts of a whole: the accent, then others of the theme that differ from it. */
export function useHues() {
  const [{ accent }] = usePreferences();
  const scheme = useScheme();
  return [accent, ...COMPANIONS.filter((name) => name !== accent)].map(
    (name) => colorsOf(scheme, name).accent,
  );
}
