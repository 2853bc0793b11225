// A bare import runs at once, where a named one waits for its first use.
import '@/components/ui/List';
import './navigation/Navigation';
import { tabScreens } from './navigation/screens';

/** Readies the first screen, while the database opens on its own thread. */
export const warmUp = () => tabScreens[0]?.preload();
