import { callWorker } from '../storage/browserSql/client';

let answer: Promise<boolean> | undefined;

async function ask(): Promise<boolean> {
  const isElsewhere = await callWorker<boolean>('isOpenElsewhere');
  // The other tab may have changed anything that this one read as it started.
  if (isElsewhere) void callWorker('awaitTurn').then(() => location.reload());
  return isElsewhere;
}

export const isOpenElsewhere = (): Promise<boolean> => (answer ??= ask());
