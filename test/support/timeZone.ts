import { runInThisContext } from 'node:vm';

/** Runs `work` as on a device in `zone`. Jest's `process.env` is a copy, which dates do not read. */
export function inTimeZone(zone, work) {
  const { env } = runInThisContext('process');
  const before = env.TZ;
  env.TZ = zone;
  try {
    return work();
  } finally {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  }
}
