import { server } from './build/server';
import { buildIfStale, type Target } from './build/target';
import { web } from './build/web';

async function build(targets: Target[]) {
  for (const target of targets) await buildIfStale(target);
}

const TARGETS = [server, web];
const names = process.argv.slice(2);
const unknown = names.find((name) => !TARGETS.some((target) => target.name === name));
if (unknown) {
  console.error(`Cannot build "${unknown}". Name "web" or "server", or nothing for both.`);
  process.exit(1);
}

void build(TARGETS.filter(({ name }) => names.length === 0 || names.includes(name)));
