/** The screens whose rows open a detail. */
const LISTS = ['Tabs', 'Search', 'Profile', 'Collection', 'ChartPosts', 'Drafts'];

/**
 * Cuts a stack of screens after each list. The first pane is the tabs, and each other one is what
 * the list before it has opened, so the last is empty when a list is on top.
 */
export function panesOf<Route extends { name: string }>(stack: readonly Route[]): Route[][] {
  const end = stack.findIndex(({ name }) => LISTS.includes(name)) + 1;
  return end === 0 ? [[...stack]] : [stack.slice(0, end), ...panesOf(stack.slice(end))];
}
