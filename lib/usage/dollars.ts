export const LARGEST_BUDGET = 1000;

/** A price can be half a cent, which `digits` of 3 shows. */
export const formatDollars = (amount: number, digits = 2) =>
  new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: 'USD',
    maximumFractionDigits: digits,
  })
    .format(amount)
    // An Arabic or Hebrew amount opens with a mark that would turn its whole sentence around.
    .replace(/\u200f/g, '');

/** Reads an amount as people type it: `3`, `$1.50`, `2,5`, `.75`, `1,000`. */
export function readBudget(typed: string): number | 'notAmount' | 'tooLarge' {
  const bare = typed
    .normalize('NFKC')
    .replace(/us\$|\$|usd/gi, '')
    .trim()
    .replace(/(?<=^[1-9][\d, ]*)[, ](?=\d{3}\b)/g, '')
    .replace(',', '.');
  if (!/^(?:\d+\.?\d{0,2}|\.\d{1,2})$/.test(bare)) return 'notAmount';
  return Number(bare) > LARGEST_BUDGET ? 'tooLarge' : Number(bare);
}
