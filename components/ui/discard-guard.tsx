import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './confirm-sheet';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardSheet: ReactElement;
  /** Goes back without asking, after a save or a delete. */
  closeScreen: () => void;
}

/** Asks for confirmation before a button, a gesture or Android's back key removes a dirty form. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosing = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosing.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function closeScreen(): void {
    isClosing.current = true;
    navigation.goBack();
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  const discardSheet = (
    <ConfirmSheet
      destructive
      visible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, closeScreen };
}
