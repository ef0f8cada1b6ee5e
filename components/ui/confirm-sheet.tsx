import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { Text } from './text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="neutral" onPress={onCancel} />
        </>
      }
    >
      <Text tone="secondary">{message}</Text>
    </BottomSheet>
  );
}
