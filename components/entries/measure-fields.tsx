import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Icon } from '@/components/ui/icon';
import { OptionField } from '@/components/ui/option-field';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { ACTIVITY_KEYS, ENTRY_UNITS } from '@/lib/database/enums';
import { ACTIVITY_ICONS, MOOD_ICONS } from '@/lib/entries/entry-appearance';
import { hasQuantity, type EntryFormValues } from '@/lib/entries/entry-form';

const MOOD_SCORES = [1, 2, 3, 4, 5] as const;

interface FieldsProps {
  control: Control<EntryFormValues>;
}

function ActivityField({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'activityKey' });
  const options = ACTIVITY_KEYS.map((value) => ({
    value,
    label: t(`activities.${value}`),
    icon: ACTIVITY_ICONS[value],
    hue: 'teal' as const,
  }));

  return (
    <OptionField
      label={t('entryKinds.activity')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function QuantityFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const { field: unit } = useController({ control, name: 'unit' });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="quantity"
            keyboardType="decimal-pad"
            label={t('form.quantity')}
            placeholder={t('form.optional')}
          />
        </View>
        <View style={styles.column}>
          <OptionField
            label={t('form.unit')}
            options={ENTRY_UNITS.map((value) => ({ value, label: t(`form.units.${value}`) }))}
            value={unit.value}
            onChange={unit.onChange}
          />
        </View>
      </View>
      {unit.value === 'km' && (
        <FormTextField
          control={control}
          name="durationMinutes"
          keyboardType="decimal-pad"
          label={t('form.duration')}
          placeholder={t('form.optional')}
        />
      )}
    </>
  );
}

function MoodField({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { hues } = useTheme();
  const styles = useStyles();
  const { field } = useController({ control, name: 'moodScore' });

  return (
    <Field label={t('form.mood')}>
      <View role="radiogroup" aria-label={t('form.mood')} style={styles.row}>
        {MOOD_SCORES.map((score) => {
          const isSelected = field.value === score;
          return (
            <Touchable
              key={score}
              role="radio"
              label={t(`moods.${score}`)}
              aria-checked={isSelected}
              onPress={() => field.onChange(score)}
              style={[styles.mood, isSelected && styles.selectedMood]}
            >
              <Icon
                name={MOOD_ICONS[score] ?? 'mood'}
                size={30}
                color={isSelected ? hues.yellow.icon : undefined}
              />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

/** The fields that depend on the entry's kind. */
export function MeasureFields({ control }: FieldsProps): ReactElement {
  const kind = useWatch({ control, name: 'kind' });

  return (
    <>
      {kind === 'activity' && <ActivityField control={control} />}
      {hasQuantity(kind) && <QuantityFields control={control} />}
      {kind === 'mood' && <MoodField control={control} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, hues }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  mood: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.button,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  selectedMood: { borderColor: hues.yellow.icon, backgroundColor: hues.yellow.tile },
}));
