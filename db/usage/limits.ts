import { NO_LIMITS } from '@/lib/usage/limits';
import { storedValue } from '../values';

export const storedLimits = storedValue('networkLimits', NO_LIMITS);
