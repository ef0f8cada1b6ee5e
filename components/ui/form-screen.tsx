import type { ReactElement } from 'react';

import { spacing } from '@/constants/theme';

import { Header, type HeaderProps } from './header';
import { Screen } from './screen';
import { ScreenBody, type ScreenBodyProps } from './screen-body';

/** A pushed or modal screen with a header, scrolling fields and a pinned footer. */
export function FormScreen({
  title,
  center,
  dismiss,
  onDismiss,
  action,
  gap = spacing.lg,
  ...bodyProps
}: HeaderProps & ScreenBodyProps): ReactElement {
  return (
    <Screen>
      <Header
        title={title}
        center={center}
        dismiss={dismiss}
        onDismiss={onDismiss}
        action={action}
      />
      <ScreenBody gap={gap} {...bodyProps} />
    </Screen>
  );
}
