import type { AccountKind } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import { hasMarker } from '../lexicon/term.js';
import { findGovernor, type Span } from '../readers/span.js';

export interface AccountMention {
  /** Absent when the user has no such account. */
  id?: string;
  kind?: AccountKind;
  direction?: 'from' | 'to';
}

export function namesAccount(span: Span | undefined): boolean {
  return span?.accountId !== undefined || span?.accountKind !== undefined;
}

/** Lists the accounts that `spans` name, by the user's name for them or by their kind. */
export function listAccountMentions(
  spans: readonly Span[],
  { accounts }: InterpreterContext,
): AccountMention[] {
  const mentions: AccountMention[] = [];
  for (const [index, span] of spans.entries()) {
    if (
      !namesAccount(span) ||
      (namesAccount(spans[index - 1]) && !readCaseDirection(spans[index - 1]))
    ) {
      continue;
    }
    // "My Chase card" is one account.
    const words =
      namesAccount(spans[index + 1]) && !readCaseDirection(span)
        ? spans.slice(index, index + 2)
        : [span];
    const namedId = words.find((word) => word.accountId)?.accountId;
    const account = namedId
      ? accounts.find(({ id }) => id === namedId)
      : findAccountByKind(span, accounts);
    mentions.push({
      id: account?.id,
      kind: account?.kind ?? span.accountKind,
      direction:
        readCaseDirection(words.at(-1)) ?? readPrepositionDirection(findGovernor(spans, index)),
    });
  }
  return mentions;
}

function findAccountByKind(
  span: Span,
  accounts: InterpreterContext['accounts'],
): InterpreterContext['accounts'][number] | undefined {
  const candidates = accounts.filter(({ kind }) => kind === span.accountKind);
  if (hasMarker(span, 'savings')) {
    const others = candidates.filter(({ isDefault }) => !isDefault);
    return others.length === 1 ? others[0] : undefined;
  }
  return candidates.find(({ isDefault }) => isDefault) ?? candidates[0];
}

function readCaseDirection(span: Span | undefined): AccountMention['direction'] {
  if (
    hasMarker(span, 'ablative') ||
    /(?:[dt][ae]n)$/.test(span?.normalized.slice(span.stem.length) ?? '')
  ) {
    return 'from';
  }
  return hasMarker(span, 'dative') ? 'to' : undefined;
}

function readPrepositionDirection(governor: Span | undefined): AccountMention['direction'] {
  if (hasMarker(governor, 'from', 'of', 'since')) {
    return 'from';
  }
  return hasMarker(governor, 'to', 'on') || governor?.normalized === 'vers' ? 'to' : undefined;
}
