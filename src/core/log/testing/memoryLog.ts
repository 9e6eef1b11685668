import { createLog } from '../log';

export function memoryLog(values = new Map<string, string>()) {
  return createLog(
    { get: (name) => values.get(name) ?? null, set: values.set.bind(values), remove: values.delete.bind(values) },
    Date.now,
  );
}
