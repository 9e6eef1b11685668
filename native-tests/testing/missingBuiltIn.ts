export const run = async () => [2, 1].toSorted();
