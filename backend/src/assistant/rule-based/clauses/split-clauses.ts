import { hasMarker } from '../lexicon/term.js';
import type { Sentence } from '../readers/read-spans.js';
import { isAttached, type Span } from '../readers/span.js';
import { type Boundary, type Clause, isAmount, isVerb } from './clause.js';
import { continuesList } from './continues-list.js';
import { splitRunOn } from './split-run-on.js';

interface Fragment extends Omit<Clause, 'separator'> {
  separatorSpans: Span[];
}

const SEPARATORS = /^[,;:()[\]|/–—.!?…=+>→*·-]$/;

/** Splits at punctuation, conjunctions and the start of another verb or price, keeping lists whole. */
export function splitClauses(sentence: Sentence): Clause[] {
  const clauses: Clause[] = [];
  for (const clause of splitAtSeparators(sentence).flatMap(splitFragment)) {
    const previous = clauses.at(-1);
    const [start, end] = [previous?.spans.at(-1)?.end ?? 0, clause.spans[0]?.start ?? 0];
    if (previous && continuesList(previous.spans, clause.boundary, clause.spans)) {
      previous.spans.push(...clause.separatorSpans, ...clause.spans);
    } else {
      clauses.push({ ...clause, separator: sentence.text.slice(start, end) });
    }
  }
  return clauses;
}

function splitAtSeparators(sentence: Sentence): Fragment[] {
  const fragments: Fragment[] = [];
  let boundary: Boundary | null = 'sentence';
  let separatorSpans: Span[] = [];
  for (const [index, span] of sentence.spans.entries()) {
    const separator = readSeparator(sentence.spans, index);
    if (separator !== null) {
      // In ", and then" the last conjunction counts.
      const isStronger: boolean =
        boundary === null || (boundary !== 'sentence' && separator !== 'comma');
      boundary = isStronger ? separator : boundary;
      separatorSpans.push(span);
    } else if (boundary === null) {
      fragments.at(-1)?.spans.push(span);
    } else {
      fragments.push({
        sentence,
        language: sentence.language,
        boundary,
        separatorSpans,
        spans: [span],
      });
      [boundary, separatorSpans] = [null, []];
    }
  }
  return fragments;
}

function readSeparator(spans: readonly Span[], index: number): Boundary | null {
  const [previous, span, next] = [spans[index - 1], spans[index], spans[index + 1]];
  if (span?.kind === 'symbol' && SEPARATORS.test(span.text)) {
    const isSign = span.text === '+' && isAmount(next) && isAttached(next) && !isAmount(previous);
    const isInsideWord =
      /[:/-]/.test(span.text) && isAttached(span) && isAttached(next) && !isAmount(next);
    // A full stop inside a sentence ends an abbreviation or an ordinal.
    const isAbbreviation =
      span.text === '.' && isAttached(span) && next !== undefined && next.text !== '.';
    if (isSign || isInsideWord || (isAbbreviation && previous?.text !== '.')) {
      return null;
    }
    return span.text === '+' ? 'and' : 'comma';
  }
  // "So" joins clauses, except as an intensifier: "so tired".
  if (hasMarker(span, 'sequence') && next?.mood !== undefined) {
    return isVerb(previous) || hasMarker(previous, 'feel') ? null : 'sequence';
  }
  return (
    (['and', 'sequence', 'contrast'] as const).find((marker) => hasMarker(span, marker)) ?? null
  );
}

function splitFragment(fragment: Fragment): Fragment[] {
  return splitRunOn(fragment.spans, fragment.language).map((spans, index) =>
    index === 0 ? { ...fragment, spans } : { ...fragment, spans, boundary: 'none' },
  );
}
