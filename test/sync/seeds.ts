import { simulate } from './simulation';

const FAULTS = ['lost', 'duplicated', 'diverged'];
const RETURNS = ['returnedNotes', 'returnedEntries'];

/** Runs a range of seeds, printing each one that has a finding and then the totals. */
async function main(first, last = first) {
  const results = [];
  for (let seed = first; seed <= last; seed += 1) {
    const result = await simulate(seed);
    results.push(result);
    if ([...FAULTS, ...RETURNS].some((name) => result[name].length > 0))
      console.log(JSON.stringify(result));
  }
  const total = (name) => results.reduce((sum, result) => sum + result[name], 0);
  const seedsWith = (name) => results.filter((result) => result[name].length > 0).length;
  console.log(`${results.length} seeds, ${total('written')} notes, ${total('restores')} restores`);
  for (const name of [...FAULTS, ...RETURNS]) console.log(`${name}: ${seedsWith(name)} seeds`);
  if (FAULTS.some(seedsWith)) process.exitCode = 1;
}

void main(...process.argv.slice(2).map(Number));
