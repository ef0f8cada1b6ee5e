import type { ReactElement } from 'react';

import type { FieldProps } from '@/components/ui/field';
import { OptionField } from '@/components/ui/option-field';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { useAccounts } from '@/hooks/use-accounts';
import { ACCOUNT_KIND_APPEARANCE } from '@/lib/accounts/account-kinds';
import type { Account } from '@/lib/database/schema';

interface AccountChoiceProps {
  /** The selected account's id. */
  value: string | null | undefined;
  onChange: (account: Account) => void;
}

interface AccountOptions {
  options: SheetOption<string>[];
  selectAccount: (accountId: string) => void;
}

/** An archived account is listed only while it is the selected one. */
function useAccountOptions({ value, onChange }: AccountChoiceProps): AccountOptions {
  const accounts = useAccounts().filter(({ id, archived }) => !archived || id === value);

  return {
    options: accounts.map(({ id, name, kind, currency }) => ({
      value: id,
      label: name,
      description: currency,
      ...ACCOUNT_KIND_APPEARANCE[kind],
    })),
    selectAccount(accountId) {
      const account = accounts.find(({ id }) => id === accountId);
      if (account) {
        onChange(account);
      }
    },
  };
}

interface AccountPickerProps extends AccountChoiceProps {
  visible: boolean;
  title: string;
  /** Also called before `onChange`. */
  onClose: () => void;
}

export function AccountPicker({ onChange, ...sheetProps }: AccountPickerProps): ReactElement {
  const { options, selectAccount } = useAccountOptions({ value: sheetProps.value, onChange });
  return <OptionSheet {...sheetProps} options={options} onSelect={selectAccount} />;
}

export function AccountField({
  onChange,
  ...fieldProps
}: AccountChoiceProps & FieldProps): ReactElement {
  const { options, selectAccount } = useAccountOptions({ value: fieldProps.value, onChange });
  return <OptionField {...fieldProps} options={options} onChange={selectAccount} />;
}
