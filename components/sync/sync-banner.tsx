import type { ReactElement } from 'react';

export function SyncBanner(): ReactElement | null {
  return null;
}
