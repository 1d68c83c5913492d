import { expect, findText, tapButton, tapTab } from './phone';
import { createGroup } from './server';

export async function openSettings(openPhone, member, options?) {
  const page = await openPhone(member, options);
  await tapTab(page, 'Settings');
  return page;
}

export async function openMembers(openPhone, member) {
  const page = await openSettings(openPhone, member);
  await tapButton(page, 'Members');
  return page;
}

/** Gives the user's groups an unknown type, which makes Settings throw while rendering. */
function corruptAccount(page) {
  return page.route('**/me', async (route) => {
    const account = await (await route.fetch()).json();
    const memberships = account.memberships.map((membership) => ({ ...membership, groupType: 'unknown' }));
    await route.fulfill({ json: { ...account, memberships } });
  });
}

export async function openRecoveryScreen(openPhone) {
  const consoleTexts = [];
  const page = await openSettings(openPhone, (await createGroup()).owner, {
    beforeLaunch: (newPage) =>
      corruptAccount(newPage.on('console', (message) => consoleTexts.push(message.text()))),
  });
  await expect(findText(page, 'Something went wrong')).toBeVisible();
  return { page, consoleTexts };
}
