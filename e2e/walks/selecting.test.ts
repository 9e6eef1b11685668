import { walk, type Walker } from '../testing/walk';

async function select({ phone, stop, press, choose, button, text, dialog }: Walker) {
  await press('More actions');
  await choose('Select');
  await stop('Selection', button('Cancel selection'));
  for (const sheet of ['Add tags', 'Move', 'More']) {
    await press(sheet);
    await stop(`Selection, ${sheet}`, dialog);
    await press('Close');
  }
  await press('More');
  await choose('Remove tags');
  await stop('Selection, Remove tags', dialog);
  await press('Close');
  await press('Delete');
  await stop('Delete?', dialog);
  await phone.stretchTimers();
  await press('Delete');
  await stop('List, deleted', button('Undo'));
  await press('Undo');
  await text('Undone').waitFor();
}

walk({ name: 'selecting', legs: [select], twoPanes: true });
