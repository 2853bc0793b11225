import type { NoteTweet } from './items';

const NEARBY_SECONDS = [0, -1, 1, -2, 2];

/** Only a reply's short text starts with handles, and the two texts shorten and escape differently. */
const wordsOf = (text: string) =>
  text.replace(/^(?:@\w+\s+)+/, '').replace(/https?:\/\/\S+|&(?:amp|lt|gt);|[&<>…\s]/g, '');

const mayBeCut = (text: string) => text.length > 200 || /…(?:\s+https?:\S+)*$/.test(text);

const secondOf = (time: number) => Math.floor(time / 1000);

export type FindLongText = ReturnType<typeof indexLongTexts>;

/** An archive keeps the whole text of a long post apart from it, with no id to join them by. */
export function indexLongTexts(notes: readonly NoteTweet[]) {
  const bySecond = new Map<number, NoteTweet['core'][]>();
  for (const { createdAt, core } of notes) {
    const second = secondOf(Date.parse(createdAt));
    bySecond.set(second, [...(bySecond.get(second) ?? []), core]);
  }
  return (time: number, shortText: string) => {
    const nearby = NEARBY_SECONDS.flatMap((gap) => bySecond.get(secondOf(time) + gap) ?? []);
    // A thread is sent within one second, and its short posts may open as its long ones do.
    if (nearby.length === 0 || !mayBeCut(shortText)) return undefined;
    const opening = wordsOf(shortText);
    return nearby.find(({ text }) => wordsOf(text).startsWith(opening));
  };
}
