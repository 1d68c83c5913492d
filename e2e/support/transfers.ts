import { tapButton, tapTab } from './phone';

/** Answers the file picker that the button `buttonName` opens. */
export async function chooseSpreadsheet(
  page,
  content,
  { buttonName = 'Choose a file', name = 'Herd 2027.csv' } = {},
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, buttonName)]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Taps the import button and then its namesake in the confirmation. */
export async function confirmImport(page, buttonName) {
  await tapButton(page, buttonName);
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
}

/** Holds matching requests back until the returned function is called. */
export async function blockRequests(page, urlPattern) {
  let unblock;
  const promise = new Promise((resolve) => (unblock = resolve));
  await page.route(urlPattern, (route) => promise.then(() => route.fallback()));
  return unblock;
}

export async function openHistory(page, animalName) {
  await tapTab(page, 'Animals');
  await tapButton(page, animalName);
  await tapButton(page, 'More actions');
  await tapButton(page, 'History');
}
