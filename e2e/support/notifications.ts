// Reads and sets the state of the preview's fake notification service.

export async function listPendingNotifications(page) {
  const notifications = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('notifications/pending') ?? '[]'),
  );
  return notifications.sort((first, second) => first.deliverAt.localeCompare(second.deliverAt));
}

export async function listPendingTitles(page) {
  return (await listPendingNotifications(page)).map(({ title }) => title);
}

export const findNotification = (page) => page.getByTestId('notification');

export const denyNotifications = (page) =>
  page.evaluate(() => localStorage.setItem('notifications/permission', 'denied'));

/** Restarts the app as a tap on a notification with this target would. */
export async function launchFromNotification(page, target) {
  await page.evaluate(
    (json) => localStorage.setItem('notifications/launchTarget', json),
    JSON.stringify(target),
  );
  await page.reload();
}
