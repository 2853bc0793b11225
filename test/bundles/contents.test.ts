import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { LOGINS } from '@/dev/network/world/logins';

const BUNDLES = [
  { name: 'iOS', folder: 'dist/bundles/_expo/static/js/ios', entry: 'runtime.ts' },
  { name: 'Android', folder: 'dist/bundles/_expo/static/js/android', entry: 'runtime.ts' },
  { name: 'web', folder: 'dist/bundles/_expo/static/js/web', entry: 'runtime.ts' },
  { name: 'server', folder: 'dist/server', entry: 'server/main.ts' },
];

const sourcesOf = (map) =>
  map.sections?.flatMap((section) => sourcesOf(section.map)) ?? map.sources;

describe.each(BUNDLES)('the $name bundle', ({ folder, entry }) => {
  test('holds no module from dev/, test/ or bench/', () => {
    const sources = globSync(`${folder}/*.map`)
      .flatMap((file) => sourcesOf(JSON.parse(readFileSync(file, 'utf8'))))
      .map((source) => source.replace(/^[./]+/, ''));

    expect(sources).toContain(entry);
    expect(sources.filter((source) => /^(dev|test|bench)\/|\.test\.tsx?$/.test(source))).toEqual(
      [],
    );
  });

  test('names no test login', () => {
    const code = globSync(`${folder}/*.{js,hbc}`).map((file) => readFileSync(file));
    const names = Object.values(LOGINS).map(({ name }) => name);

    expect(code).not.toHaveLength(0);
    expect(names.filter((name) => code.some((bytes) => bytes.includes(name)))).toEqual([]);
  });
});
