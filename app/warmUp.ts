// A bare import runs at once, where a named one waits for its first use.
import '@/components/ui/List';
import './navigation/Navigation';

/** Calling this runs the first screen's heaviest modules, while the database opens on its own thread. */
export function warmUp(): void {}
