import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL } from '../support/environment';
import type { TestUser } from '../support/test-user';

export interface SceneContext {
  page: Page;
  /** Signed in, unless the scene's `user` is `none`. */
  user: TestUser;
  locale: 'en' | 'fr' | 'tr';
  /** Translates a key such as `common:tabs.money`, so that one scene serves every language. */
  t: TFunction;
}

export interface Scene {
  /** The capture waits until no skeleton shows, unless this contains "loading". */
  name: string;
  /** `demo` is a Pro user with 14 months of records, whom scenes share. `new` is free and empty. */
  user: 'demo' | 'new' | 'none';
  /** Runs before the app opens. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  /** Brings the opened app to the state to capture. */
  show: (context: SceneContext) => Promise<unknown>;
}

export async function pressButton({ page, t }: SceneContext, key: string) {
  await page
    .getByRole('button', { name: t(key, key) })
    .last()
    .click();
}

/** Never answers the requests that match `pathPattern`, which holds a loading state. */
export function stallRequests({ page }: SceneContext, pathPattern: string) {
  return page.route(API_URL + pathPattern, () => undefined);
}

export function failRequests({ page }: SceneContext, pathPattern: string) {
  return page.route(API_URL + pathPattern, (route) => route.abort());
}
