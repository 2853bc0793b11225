import { config } from 'dotenv';

/**
 * Adds the settings of `.env` to the environment. Node 20's own reader silently drops one that is
 * indented, or that follows a byte order mark or a line of spaces.
 */
export const loadEnvFile = (): void => void config({ quiet: true });
