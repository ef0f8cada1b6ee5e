import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/ui/discard-guard';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useToast } from '@/components/ui/toast';
import { useAccounts } from '@/hooks/use-accounts';
import { useRouteParams } from '@/hooks/use-route-params';
import { useServerAccount } from '@/hooks/use-server-account';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useUserData } from '@/hooks/use-user-data';
import { findDefaultAccount } from '@/lib/accounts/account-queries';
import type { Account } from '@/lib/database/schema';
import { translateError } from '@/lib/i18n/translate-error';
import type { ImportReview } from '@/lib/imports/import-review';
import { readScreenshot, type ScreenshotRequest } from '@/lib/imports/read-screenshot';

import { ReadingState } from './reading-state';
import { ReviewList } from './review-list';
import { ScreenshotPicker } from './screenshot-picker';
import { usePickedImage } from './use-picked-image';

/** The review is a route parameter, so that the row sheet can return its edits. */
export function ImportScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const userData = useUserData();
  const { files } = useServices();
  const showToast = useToast();
  const { refetch: refreshUsage } = useServerAccount();
  const review = useRouteParams<'Import'>()?.review;
  const [accountId, setAccountId] = useState(useSettings().defaultAccountId);
  const account = findDefaultAccount(useAccounts(), accountId);
  const { imageUri, pickImage } = usePickedImage();
  const { discardSheet, closeScreen } = useDiscardGuard(review !== undefined);
  const reading = useMutation({
    mutationFn: (request: ScreenshotRequest) => readScreenshot(userData, files, request),
    onSettled: () => void refreshUsage(),
  });

  function setReview(nextReview: ImportReview): void {
    navigation.dispatch(CommonActions.setParams({ review: nextReview }));
  }

  function readImage(uri: string | null): void {
    if (uri && account) {
      reading.mutate({ imageUri: uri, account }, { onSuccess: setReview });
    }
  }

  function renderStep(): ReactElement {
    if (reading.isPending) {
      return <ReadingState imageUri={reading.variables.imageUri} />;
    }
    if (!review) {
      return (
        <ScreenshotPicker
          account={account}
          error={reading.error}
          onChangeAccount={({ id }) => setAccountId(id)}
          onPick={async () => readImage(await pickImage())}
          onRetry={() => readImage(imageUri)}
        />
      );
    }
    const readForAccount = (nextAccount: Account): void =>
      reading.mutate(
        { imageUri: review.imageUri, account: nextAccount },
        {
          onSuccess: setReview,
          onError: (error) => showToast({ variant: 'error', message: translateError(error) }),
        },
      );
    return (
      <ReviewList
        review={review}
        onChange={setReview}
        onChangeAccount={readForAccount}
        onSaved={closeScreen}
      />
    );
  }

  return (
    <Screen>
      <Header dismiss="close" title={t(review ? 'review.title' : 'title')} />
      {renderStep()}
      {discardSheet}
    </Screen>
  );
}
