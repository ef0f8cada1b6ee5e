import { randomUUID } from 'node:crypto';

import { API_URL, TIME_ZONE } from './environment';

export async function callApi(
  method: string,
  path: string,
  options: { body?: object; token?: string } = {},
) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${options.token}` },
    body: options.body && JSON.stringify(options.body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@deftera.test`;
}

/** Reads the last code that the dev server's SMTP sink received for `email`. */
export async function getSignInCode(email: string): Promise<string> {
  const { code } = await callApi('GET', `/dev/sign-in-code?email=${encodeURIComponent(email)}`);
  return code;
}

/** A signed-in user as the API sees them. It acts as one more device of that user. */
export class TestUser {
  defaultAccountId = '';

  private constructor(readonly session: { token: string; userId: string; email: string }) {}

  static async signIn(email: string, locale = 'en') {
    await callApi('POST', '/auth/code', { body: { email, locale } });
    const { token, user } = await callApi('POST', '/auth/verify', {
      body: { email, code: await getSignInCode(email) },
    });
    return new TestUser({ token, userId: user.id, email });
  }

  static async createOnboarded({ locale = 'en', mainCurrency = 'USD' } = {}) {
    const user = await TestUser.signIn(createEmail(), locale);
    user.defaultAccountId = await user.upsertRow('accounts', {
      name: 'Everyday',
      kind: 'bank',
      currency: mainCurrency,
    });
    const settings = {
      locale,
      mainCurrency,
      timeZone: TIME_ZONE,
      defaultAccountId: user.defaultAccountId,
      onboardedAt: new Date().toISOString(),
    };
    await user.upsertRow('settings', settings, user.session.userId);
    return user;
  }

  /** A Pro user with 14 months of records. */
  static async createDemo(locale = 'en') {
    const email = createEmail();
    await callApi('POST', '/dev/demo', { body: { email, locale, timeZone: TIME_ZONE } });
    return TestUser.signIn(email, locale);
  }

  callApi(method: string, path: string, body?: object) {
    return callApi(method, path, { body, token: this.session.token });
  }

  async upsertRow(table: string, fields: object, id: string = randomUUID()) {
    await this.pushChange({ table, id, action: 'upsert', fields });
    return id;
  }

  deleteRow(table: string, id: string) {
    return this.pushChange({ table, id, action: 'delete', fields: {} });
  }

  /** The rows that the server holds. */
  async listRows(table: string) {
    const rowsById = new Map();
    for (let page = { cursor: 0, hasMore: true, changes: [] }; page.hasMore;) {
      page = await this.callApi('GET', `/sync?since=${page.cursor}`);
      for (const change of page.changes as {
        table: string;
        id: string;
        deleted: boolean;
        fields: object;
      }[]) {
        if (change.table === table && !change.deleted) {
          rowsById.set(change.id, { id: change.id, ...change.fields });
        }
      }
    }
    return [...rowsById.values()];
  }

  async grantPro() {
    await callApi('POST', '/dev/pro', { body: { email: this.session.email, dayCount: 30 } });
  }

  private async pushChange(change: object) {
    const { rejected } = await this.callApi('POST', '/sync', {
      deviceId: randomUUID(),
      changes: [{ sequence: 1, ...change }],
    });
    if (rejected.length > 0) {
      throw new Error(`the server rejected ${JSON.stringify(change)} with ${rejected[0].code}`);
    }
  }
}
