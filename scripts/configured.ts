/**
 * Whether someone has begun to set up a real server. Half a set-up must fail with the backend's
 * own message, and never open the demo, whose sign-in lets anybody in.
 */
export const isConfigured = (env: Record<string, string | undefined>): boolean =>
  env.NODE_ENV?.trim().toLowerCase() === 'production' ||
  Object.entries(env).some(([name, value]) => /^(X_|DATABASE_URL$)/.test(name) && value?.trim());
