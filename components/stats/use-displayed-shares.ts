import { useTranslation } from 'react-i18next';

import { useCategories } from '@/hooks/use-categories';
import { useTheme } from '@/hooks/use-theme';
import type { Category } from '@/lib/categories/category-catalog';
import type { CategoryShare, Stats } from '@/lib/stats/stats';

/** Categories that have the same hue, as subcategories do, differ in opacity. */
const ALPHA_HEX_STEPS = ['FF', 'BF', '8C', '59'];

export interface DisplayedShare extends CategoryShare {
  category: Category;
  name: string;
  color: string;
}

export function useDisplayedShares({ shares, query }: Stats): DisplayedShare[] {
  const { t } = useTranslation('stats');
  const { hues } = useTheme();
  const catalog = useCategories();
  const shareHues = shares.map(({ categoryId }) => catalog.getCategory(categoryId).hue);

  return shares.map((share, index) => {
    const category = catalog.getCategory(share.categoryId);
    const repeatCount = shareHues.slice(0, index).filter((hue) => hue === category.hue).length;
    const isParentRemainder = category.id === query.categoryId && shares.length > 1;
    return {
      ...share,
      category,
      name: isParentRemainder ? t('noSubcategory') : category.name,
      color: hues[category.hue].chart + ALPHA_HEX_STEPS[repeatCount % ALPHA_HEX_STEPS.length],
    };
  });
}
