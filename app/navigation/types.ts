import type { ComponentType } from 'react';

export interface Route<Params> {
  /** The screen's link. Its parameters reach the screen as props. */
  path: string;
  load: () => Promise<{ default: ComponentType<Params & object> }>;
  /** Slides up over everything, rather than in from the side. */
  presentation?: 'fullScreenModal';
}

export type Routes<List> = {
  [Name in keyof List]: Route<[List[Name]] extends [undefined] ? object : NonNullable<List[Name]>>;
};
