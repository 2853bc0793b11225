import { ABROAD } from './abroad';
import { MAKERS } from './makers';
import { WATCHERS } from './watchers';

/** The people whom every test login follows. */
export const FOLLOWED = [...MAKERS, ...WATCHERS, ...ABROAD];
