import { HOUR, SECOND } from '@/lib/time';

export const START = Date.now() - 3 * HOUR;

/** Adds "Post 1.", "Post 2." and so on to the stand-in network: a second apart, of differing heights. */
export const publish = (network, from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index).map((number) =>
    network.addPost({
      author: 'ada',
      text: `Post ${number}.${' More words here.'.repeat(number % 5)}`,
      at: START + number * SECOND,
    }),
  );
