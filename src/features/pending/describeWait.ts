import { plural, t } from '@lingui/core/macro';
import type { OpProblem, PendingChange } from '@/core';

/** What holds up this change in particular. Null when it only waits its turn. */
export function describeWait({ problem, parked, blocked, attempts }: PendingChange): string | null {
  if (blocked && !parked) return t`Waits for an earlier change that needs your attention.`;
  if (!problem) return null;
  const cause = describeProblem(problem);
  if (!parked) return `${cause} ${t`Tassel will try again.`}`;
  if (attempts < 2) return cause;
  return `${cause} ${plural(attempts, { one: 'Stopped after # attempt.', other: 'Stopped after # attempts.' })}`;
}

function describeProblem(problem: OpProblem): string {
  switch (problem.kind) {
    case 'serverError': {
      const { status } = problem;
      return t`The server failed with error ${status}.`;
    }
    case 'refused': {
      const { status, detail } = problem;
      return detail ? t`The server refused it: “${detail}”.` : t`The server refused it with error ${status}.`;
    }
    case 'noPermission':
      return t`You don't have permission. The folder may be shared read-only.`;
    case 'urlTaken':
      return t`Another bookmark on the server already has this URL.`;
    case 'urlInTrash':
      return t`A bookmark in the trash has this URL, and the server would destroy it. Restore that one, or delete it for ever and retry.`;
    case 'blocked': {
      const { status } = problem;
      return status === null
        ? t`The connection is cut on this change, while others get through. A firewall may object to its text.`
        : t`Something in front of the server stops this change with error ${status}. A firewall may object to its text.`;
    }
    case 'unreadable':
      return t`This change was damaged on the phone, and can't be sent.`;
    case 'timeout':
      return t`The server took too long to answer.`;
  }
}
