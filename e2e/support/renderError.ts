/** Gives the user's groups an unknown type, which makes Settings throw while rendering. */
export function corruptAccount(page) {
  return page.route('**/me', async (route) => {
    const account = await (await route.fetch()).json();
    const memberships = account.memberships.map((membership) => ({ ...membership, groupType: 'unknown' }));
    await route.fulfill({ json: { ...account, memberships } });
  });
}
