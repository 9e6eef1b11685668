import { simulate } from '../simulatedDialog';
import type { TaskOutcome, TitledLink } from '../types';

export async function addTask({ title, url }: TitledLink): Promise<TaskOutcome> {
  const answer = await simulate({
    title: 'New task in Tasks.org',
    lines: [title, url],
    buttons: ['Close', 'Act as if it were missing'],
    isPrivate: true,
  });
  return answer === 'Act as if it were missing' ? 'notInstalled' : 'handedOver';
}

export async function openTaskAppStorePage(): Promise<void> {
  const lines = ['A phone would open the page of Tasks.org in its app store.'];
  await simulate({ title: 'App store', lines, buttons: ['Close'], isPrivate: false });
}
