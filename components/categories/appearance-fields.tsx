import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { HUES, radii, sizes, spacing, type Hue } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { CUSTOM_CATEGORY_ICONS } from '@/lib/categories/custom-category-icons';

const COLUMN_COUNT = 6;
const SWATCH_SIZE = 28;

interface AppearanceFieldsProps {
  icon: IconName;
  hue: Hue;
  onIconChange: (icon: IconName) => void;
  onHueChange: (hue: Hue) => void;
}

export function AppearanceFields({
  icon,
  hue,
  onIconChange,
  onHueChange,
}: AppearanceFieldsProps): ReactElement {
  const { t } = useTranslation('categories');
  const { hues } = useTheme();
  const styles = useStyles();

  return (
    <>
      <ChoiceGrid
        label={t('form.hue')}
        hue={hue}
        options={HUES}
        value={hue}
        onChange={onHueChange}
        getLabel={(option) => t(`hues.${option}`)}
        renderOption={(option) => (
          <View style={[styles.swatch, { backgroundColor: hues[option].chart }]} />
        )}
      />
      <ChoiceGrid
        label={t('form.icon')}
        hue={hue}
        options={CUSTOM_CATEGORY_ICONS}
        value={icon}
        onChange={onIconChange}
        getLabel={(option) => t(`icons.${option}`)}
        renderOption={(option) => (
          <Icon name={option} size={24} color={option === icon ? hues[hue].icon : undefined} />
        )}
      />
    </>
  );
}

interface ChoiceGridProps<Option extends string> {
  label: string;
  /** The colour of the selection's outline. */
  hue: Hue;
  options: readonly Option[];
  value: string;
  onChange: (option: Option) => void;
  getLabel: (option: Option) => string;
  renderOption: (option: Option) => ReactNode;
}

function ChoiceGrid<Option extends string>({
  label,
  hue,
  options,
  value,
  onChange,
  getLabel,
  renderOption,
}: ChoiceGridProps<Option>): ReactElement {
  const { icon: borderColor, tile: backgroundColor } = useTheme().hues[hue];
  const styles = useStyles();

  return (
    <Field label={label}>
      <Card role="radiogroup" aria-label={label} padded={false} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={getLabel(option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={styles.cell}
          >
            <View style={[styles.frame, option === value && { borderColor, backgroundColor }]}>
              {renderOption(option)}
            </View>
          </Touchable>
        ))}
      </Card>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  // Rounded down, because six exact sixths can exceed the row by a fraction of a pixel.
  cell: { flexGrow: 1, flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`, alignItems: 'center' },
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.transparent,
  },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: radii.pill },
}));
