import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { CATEGORY_TYPES, type CategoryType } from '@/lib/database/enums';

interface CategoryTypeControlProps {
  value: CategoryType;
  onChange: (type: CategoryType) => void;
}

export function CategoryTypeControl(props: CategoryTypeControlProps): ReactElement {
  const { t } = useTranslation('transactions');

  return (
    <SegmentedControl
      label={t('sheet.type')}
      options={CATEGORY_TYPES.map((type) => ({ value: type, label: t(`types.${type}`) }))}
      {...props}
    />
  );
}
