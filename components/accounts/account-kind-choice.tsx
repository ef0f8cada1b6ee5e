import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { useInputStyles } from '@/components/ui/input-styles';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { ACCOUNT_KIND_APPEARANCE } from '@/lib/accounts/account-kinds';
import { ACCOUNT_KINDS, type AccountKind } from '@/lib/database/enums';

interface AccountKindChoiceProps {
  value: AccountKind;
  onChange: (kind: AccountKind) => void;
}

export function AccountKindChoice({ value, onChange }: AccountKindChoiceProps): ReactElement {
  const { t } = useTranslation('accounts');
  const inputStyles = useInputStyles();

  return (
    <View role="radiogroup" aria-label={t('form.kind')} style={styles.row}>
      {ACCOUNT_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          label={t(`kinds.${kind}`)}
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={[inputStyles.box, styles.option, kind === value && inputStyles.focused]}
        >
          <IconTile {...ACCOUNT_KIND_APPEARANCE[kind]} />
          <Text
            variant="small"
            weight="semibold"
            align="center"
            tone={kind === value ? 'accent' : 'secondary'}
          >
            {t(`kinds.${kind}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, flexDirection: 'column', gap: spacing.xs, paddingVertical: spacing.md },
});
