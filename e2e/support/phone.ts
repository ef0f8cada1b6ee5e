import type { Locator, Page } from '@playwright/test';

import { API_PORT, API_URL } from './environment';
import type { TestUser } from './test-user';

/** Opens the dev entry point, signed in as `user` when one is given. `page.reload()` restarts it. */
export async function openApp(page: Page, user?: TestUser) {
  // Fast refresh would reload the page whenever a source file is saved.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  if (user) {
    await page.addInitScript((session) => {
      if (!sessionStorage.getItem('hasStarted')) {
        sessionStorage.setItem('hasStarted', 'true');
        localStorage.setItem('session', session);
      }
    }, JSON.stringify(user.session));
  }
  await page.goto(`/?apiPort=${API_PORT}`);
}

/** Cuts off the API alone, so that the app can still restart. */
export async function goOffline(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await requestSync(page);
}

export async function goOnline(page: Page) {
  await page.unroute(`${API_URL}/**`);
  await requestSync(page);
}

/** The app syncs when it returns to the foreground. */
export async function requestSync(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Uses touch events, because a mouse drag ends in a click on the row. */
export async function swipeLeft(row: Locator) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const session = await row.page().context().newCDPSession(row.page());
  for (const [index, fraction] of [0.8, 0.7, 0.6, 0.5, 0.4, 0.3].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * fraction, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
