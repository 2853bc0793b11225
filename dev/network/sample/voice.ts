import { SCENES, type Scene } from '../pictures/scenes';
import type { Random } from '../random';
import type { NewUser } from '../world/users';

/** A post's text, alone or with its pictures. */
export type Line = string | [text: string, ...scenes: Scene[]];

export interface Voice {
  profile: NewUser;
  lang?: string;
  /** The local hours in which they post. A repeated hour is a likelier one. */
  hours: number[];
  /** Each is posted once. */
  lines: Line[];
  /** What they post out of habit, as patterns for `fill`. */
  habits: Line[];
  /** What the main login says in reply to such posts, once each. */
  replies: string[];
}

/** Replaces `{a|b}` by one of its choices, and `{3-9}` by a number in that range. */
export const fill = (pattern: string, random: Random) =>
  pattern.replace(/\{([^}]+)\}/g, (_, choices: string) => {
    const range = /^(\d+)-(\d+)$/.exec(choices);
    return range
      ? String(random.int(Number(range[1]), Number(range[2])))
      : random.pick(choices.split('|'));
  });

export const photoOf = (scene: Scene) => ({ scene, alt: SCENES[scene].alt });

export function contentOf(line: Line) {
  const [text, ...scenes] = typeof line === 'string' ? [line] : line;
  return { text, photos: scenes.map(photoOf) };
}
