import type { Ports } from '@/core/ports';

/** The sandbox's own program, as the browser build runs it, but on the test's thread. */
export const startNodeSandbox: Ports['startSandbox'] = async () => {
  const [{ answer }, { parseWithoutDom }] = await Promise.all([
    import('@/sandbox/answer'),
    import('@/sandbox/parseWithoutDom'),
  ]);
  const asJson = (value: unknown) => JSON.parse(JSON.stringify(value));
  return { ask: async (job) => asJson(await answer(asJson(job), parseWithoutDom)), end() {} };
};
