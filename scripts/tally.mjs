/** Counts a step's tests from its Jest-style report. A step without one is one check, and a step that failed never counts none. */
export function tally(succeeded, report) {
  const passed = report?.numPassedTests ?? Number(succeeded);
  const failed = Math.max(report?.numFailedTests ?? 0, Number(!succeeded));
  return { passed, failed, skipped: (report?.numPendingTests ?? 0) + (report?.numTodoTests ?? 0) };
}

export function summarise(results) {
  const sum = (key) => results.reduce((total, result) => total + result[key], 0);
  const lines = results.map(({ name, seconds, failed, skipped }) => {
    return `${name.padEnd(8)} ${failed ? 'FAILED' : 'ok'} in ${seconds} s${skipped ? ` (skipped: ${skipped})` : ''}`;
  });
  return [...lines, `${sum('passed')} passed, ${sum('failed')} failed`].join('\n');
}
