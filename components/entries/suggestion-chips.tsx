import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { normalizeText } from '@/lib/text/normalize-text';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionChipsProps {
  names: readonly string[];
  /** What the user has typed of the name so far. */
  typedText: string;
  onSelect: (name: string) => void;
}

export function SuggestionChips({
  names,
  typedText,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  const suggestions = [...new Set(names)]
    .filter((name) => name !== typedText && normalizeText(name).includes(normalizeText(typedText)))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {suggestions.map((name) => (
        <Chip key={name} label={name} icon="add" onPress={() => onSelect(name)} />
      ))}
    </ChipRow>
  );
}
