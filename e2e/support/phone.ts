import { expect, test as baseTest } from '@playwright/test';

import { getServerUrl } from './server';

const offlinePages = new WeakSet();

/** Stores a session as the preview's token store and storage would. */
export async function storeSession(page, { token, userId, groupId = null }) {
  await page.goto(`${getServerUrl()}/dev/logins`);
  await page.evaluate(
    (session) =>
      new Promise((resolve) => {
        localStorage.setItem('sessionToken', session.token);
        const request = indexedDB.open('keyval-store');
        request.onupgradeneeded = () => request.result.createObjectStore('keyval');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put(session.userId, 'signedInUserId');
          transaction
            .objectStore('keyval')
            .put(JSON.stringify(session.groupId), `user/${session.userId}/selectedGroupId`);
          transaction.oncomplete = resolve;
        };
      }),
    { token, userId, groupId },
  );
}

/**
 * `openPhone(member)` returns a page with its own storage, signed in if `member` is given. The test
 * fails on an uncaught error in the app, and on any request to a host other than the test server.
 */
export const test = baseTest.extend({
  openPhone: async ({ browser }, provide) => {
    const contexts = [];
    const problems = [];
    await provide(async (member?, { beforeLaunch = undefined, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => problems.push(error.stack));
      await context.route(/^http/, (route) => {
        const request = route.request();
        if (!request.url().startsWith(`${getServerUrl()}/`)) {
          problems.push(`Request to another host: ${request.url()}`);
          return route.abort();
        }
        const isApiRequest = ['fetch', 'xhr'].includes(request.resourceType());
        return isApiRequest && offlinePages.has(page)
          ? route.abort('internetdisconnected')
          : route.continue();
      });
      if (member) await storeSession(page, member);
      await beforeLaunch?.(page);
      await page.goto(getServerUrl());
      return page;
    });
    // The app keeps syncing, so a test's route handler can be mid-request when its page closes.
    const pages = contexts.flatMap((context) => context.pages());
    await Promise.all(pages.map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

/** Blocks the API only, so that `page.reload()` is a cold start in airplane mode. */
export async function setAirplaneMode(page, isOn) {
  if (isOn) offlinePages.add(page);
  else offlinePages.delete(page);
  await page.evaluate((eventName) => window.dispatchEvent(new Event(eventName)), isOn ? 'offline' : 'online');
}

/** A string matches the start of the accessible name, because a row's name includes its subtitle. */
function toNamePattern(name) {
  return typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`) : name;
}

/** Earlier screens and sheets stay in the document, so the last match is the one on top. */
export function findControl(page, role, name) {
  return page.getByRole(role, { name: toNamePattern(name) }).last();
}

export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).last();
}

export const tapButton = (page, name) => findControl(page, 'button', name).click();
export const tapTab = (page, name) => findControl(page, 'tab', name).click();
export const fillField = (page, name, text) => findControl(page, 'textbox', name).fill(text);

/** Sets the date or time that the button `name` opens. */
export async function pickDateTime(page, name, value) {
  await tapButton(page, name);
  await page.getByTestId('date-time-input').fill(value);
  await tapButton(page, /^Done$/);
}

export async function pickOption(page, name, optionLabel) {
  await tapButton(page, name);
  await page.getByRole('combobox').selectOption({ label: optionLabel });
  await tapButton(page, /^Done$/);
}

export { expect };
