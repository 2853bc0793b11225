interface Watcher {
  ms: number;
  onChange: (keys: string[]) => void;
}

/** Given what is in view from moment to moment, reports what has stayed there long enough. */
export function createDwell() {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const stayed = new Set<string>();

  return {
    see(keys: readonly string[], { ms, onChange }: Watcher) {
      for (const [key, timer] of timers) {
        if (keys.includes(key)) continue;
        clearTimeout(timer);
        timers.delete(key);
        if (stayed.delete(key)) onChange([...stayed]);
      }
      for (const key of keys) {
        if (timers.has(key)) continue;
        const report = () => onChange([...stayed.add(key)]);
        timers.set(key, setTimeout(report, ms));
      }
    },
    stop() {
      timers.forEach(clearTimeout);
      timers.clear();
    },
  };
}
