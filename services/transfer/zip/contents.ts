import { FailureError } from '@/lib/failure';
import type { Job } from '../job';
import type { Part, Zip } from './read';

const KINDS = {
  export: {
    mark: /^tuckbird\.json$/,
    data: /^(tuckbird|entries-\d+)\.json$/,
    absent: 'notExport',
    mistaken: 'isExport',
  },
  xArchive: {
    mark: /^(tweets?|like)\.js$/,
    data: /^(tweets?|like|note-tweet|account|profile)(-part\d+)?\.js$/,
    absent: 'notXArchive',
    mistaken: 'isXArchive',
  },
} as const;

function splitPath(path: string) {
  const cut = path.lastIndexOf('/') + 1;
  return { folder: path.slice(0, cut), name: path.slice(cut) };
}

export async function partsWhere(job: Job, zip: Zip, wanted: (part: Part) => boolean) {
  const parts: Part[] = [];
  for await (const part of zip()) {
    if (wanted(part)) parts.push(part);
    await job.advance();
  }
  return parts;
}

/** Finds the data files by their own names, in whatever folders zipping them again has added. */
export async function findData(job: Job, zip: Zip, expected: keyof typeof KINDS) {
  const kinds = Object.values(KINDS);
  const isData = (part: Part) => kinds.some(({ data }) => data.test(splitPath(part.name).name));
  const found = (await partsWhere(job, zip, isData)).map((part) => ({
    part,
    ...splitPath(part.name),
  }));
  const foldersWith = (mark: RegExp) => [
    ...new Set(found.flatMap(({ folder, name }) => (mark.test(name) ? folder : []))),
  ];

  const [folder, ...others] = foldersWith(KINDS[expected].mark);
  if (others.length > 0) throw new FailureError({ kind: 'severalInZip' });
  if (folder === undefined) {
    const actual = kinds.find(({ mark }) => foldersWith(mark).length > 0);
    throw new FailureError({ kind: actual?.mistaken ?? KINDS[expected].absent });
  }
  const beside = found.filter((each) => each.folder === folder);
  return { folder, parts: new Map(beside.map(({ name, part }) => [name, part])) };
}

export type DataFolder = Awaited<ReturnType<typeof findData>>;
