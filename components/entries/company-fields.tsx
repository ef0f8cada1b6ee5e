import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import { useLocalQuery } from '@/hooks/use-local-query';
import { usePeople } from '@/hooks/use-people';
import { places } from '@/lib/database/schema';
import { splitNames, type EntryFormValues } from '@/lib/entries/entry-form';

import { SuggestionChips } from './suggestion-chips';

interface FieldsProps {
  control: Control<EntryFormValues>;
}

export function PeopleField({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { field } = useController({ control, name: 'personNames' });
  const knownNames = usePeople()?.map(({ name }) => name) ?? [];
  const names = splitNames(field.value);
  const lastText = field.value.split(',').at(-1)?.trim() ?? '';
  const partialName = knownNames.includes(lastText) ? '' : lastText;
  const completeNames = names.filter((name) => name !== partialName);

  return (
    <>
      <FormTextField
        control={control}
        name="personNames"
        icon="people-outline"
        label={t('form.people')}
        placeholder={t('form.peopleHint')}
        autoCapitalize="words"
      />
      <SuggestionChips
        names={knownNames.filter((name) => !names.includes(name))}
        typedText={partialName}
        onSelect={(name) => field.onChange([...completeNames, name].join(', '))}
      />
    </>
  );
}

export function PlaceField({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { field } = useController({ control, name: 'placeLabel' });
  const { data: placeRows = [] } = useLocalQuery(['places'], async (database) =>
    database.select().from(places).orderBy(places.label),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="placeLabel"
        icon="place"
        label={t('form.place')}
        placeholder={t('form.optional')}
      />
      <SuggestionChips
        names={placeRows.map(({ label }) => label)}
        typedText={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
