// npm run simulate -- FIRST_SEED [COUNT]    Without a count, it prints that seed's whole story.
import { simulate } from './world';

const SEEDS_PER_REPORT = 500;

const [first = 1, count] = process.argv.slice(2).map(Number);

async function main(): Promise<void> {
  const trace = count === undefined ? [] : undefined;
  const last = first + (count ?? 1) - 1;
  let failed = 0;
  for (let seed = first; seed <= last; seed++) {
    const failure = await simulate(seed, trace);
    if (trace) console.log(trace.filter(Boolean).join('\n'));
    if (failure) console.log(failure);
    if (failure) failed++;
    const done = seed - first + 1;
    if (seed === last || done % SEEDS_PER_REPORT === 0)
      console.log(`${first} to ${seed}: ${done - failed} passed, ${failed} failed`);
  }
  process.exitCode = failed > 0 ? 1 : 0;
}

void main();
