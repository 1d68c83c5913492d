import { captureScreen } from '../support/captureScreen';
import { tapButton, test } from '../support/phone';
import { getDemoMember } from '../support/server';

test('household', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Home'));
  await captureScreen(page, 'today-household');
  await tapButton(page, 'Hay and water');
  await captureScreen(page, 'today-item-sheet');
});

test('farm', async ({ openPhone }) => {
  const page = await openPhone(await getDemoMember('Alex', 'Hill Farm'));
  await tapButton(page, /^Morning milking 14 of/);
  await captureScreen(page, 'today-farm');
});
