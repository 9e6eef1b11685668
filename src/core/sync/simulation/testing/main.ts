// npm run simulate -- FIRST_SEED [COUNT]    Without a count, it prints that seed's whole story.
import { simulate } from './world';

const [first = 1, count] = process.argv.slice(2).map(Number);

async function main(): Promise<void> {
  const trace = count === undefined ? [] : undefined;
  let failed = 0;
  for (let seed = first; seed < first + (count ?? 1); seed++) {
    const failure = await simulate(seed, trace);
    if (trace) console.log(trace.filter(Boolean).join('\n'));
    if (failure) console.log(failure);
    if (failure) failed++;
  }
  console.log(`${(count ?? 1) - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main();
