import type { Transaction } from '../database';
import type { Entry } from '../schema/diary';
import { storedValue } from '../values';

type Rows = readonly Pick<Entry, 'id' | 'deleted'>[];

/** The number of live entries, kept up by every write so that the Diary need not count them. */
export const diaryCount = storedValue('diary.count', 0);

/** Of two rows with one id, the later is the one that is stored. */
function liveAmong(rows: Rows) {
  const live = new Set<string>();
  for (const { id, deleted } of rows) live[deleted ? 'delete' : 'add'](id);
  return live.size;
}

export async function moveDiaryCount(tx: Transaction, before: Rows, after: Rows) {
  const change = liveAmong(after) - liveAmong(before);
  if (change !== 0) await diaryCount.write(tx, (await diaryCount.read(tx)) + change);
}
