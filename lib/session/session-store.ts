import { createContext } from 'react';

import {
  createApiClient,
  getResponseBody,
  type ApiClient,
  type SessionEndCode,
} from '@/lib/api/api-client';
import type { Locale } from '@/lib/i18n/languages';
import type { Services } from '@/lib/services/services';

import {
  closeUserData,
  getDatabaseFileName,
  openUserData,
  type Session,
  type UserData,
} from './user-data';

const STORAGE_KEY = 'session';

export interface SessionState {
  /** Null while signed out. */
  userData: UserData | null;
  /** Why the last session ended, unless the user signed out. */
  endCode: SessionEndCode | null;
}

/** Signs in and out, and opens and closes the user's data to match. */
export class SessionStore {
  private state: SessionState = { userData: null, endCode: null };
  private readonly listeners = new Set<() => void>();
  private readonly publicApi: ApiClient;

  constructor(private readonly services: Services) {
    this.publicApi = createApiClient(services.apiBaseUrl);
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async restoreSession(): Promise<void> {
    const storedSession = await this.services.secureStore.getItem(STORAGE_KEY);
    if (storedSession) {
      await this.openSession(JSON.parse(storedSession));
    }
  }

  async requestCode(email: string, locale: Locale): Promise<void> {
    await this.publicApi.POST('/auth/code', { body: { email, locale } });
  }

  async verifyCode(email: string, code: string): Promise<void> {
    const { token, user } = await getResponseBody(
      this.publicApi.POST('/auth/verify', { body: { email, code } }),
    );
    const session = { token, userId: user.id, email: user.email };
    await this.services.secureStore.setItem(STORAGE_KEY, JSON.stringify(session));
    await this.openSession(session);
  }

  /** Keeps the user's file, with its unsent changes, for their next sign-in. */
  async signOut(): Promise<void> {
    const { userData } = this.state;
    await this.endSession(null);
    // Signing out works offline too: the phone has discarded the only copy of the token.
    await userData?.api.POST('/auth/sign-out').catch(() => undefined);
  }

  /** `account_deleted` also deletes the user's file. */
  async endSession(endCode: SessionEndCode | null): Promise<void> {
    const { userData } = this.state;
    if (!userData) {
      return;
    }
    this.setState({ userData: null, endCode });
    await closeUserData(userData);
    if (endCode === 'account_deleted') {
      await this.services.databaseFiles.delete(getDatabaseFileName(userData.session.userId));
    }
    await this.services.secureStore.removeItem(STORAGE_KEY);
  }

  private async openSession(session: Session): Promise<void> {
    const userData = await openUserData(this.services, session, (endCode) => {
      // A late response to an earlier session must not end the current one.
      if (this.state.userData?.session === session) {
        void this.endSession(endCode);
      }
    });
    this.setState({ userData, endCode: null });
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}

export const SessionStoreContext = createContext<SessionStore | null>(null);
