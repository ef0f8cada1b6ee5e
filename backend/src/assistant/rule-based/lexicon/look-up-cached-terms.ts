import type { Locale } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import { type Lookup, lookUpTerms } from './look-up-terms.js';

const lookupsByContext = new WeakMap<InterpreterContext, Map<string, Lookup>>();

/** Several stages look up the same sentences and words. The cache lives as long as `context`. */
export function lookUpCachedTerms(
  text: string,
  locale: Locale,
  context: InterpreterContext,
): Lookup {
  const lookups = lookupsByContext.get(context) ?? new Map<string, Lookup>();
  const key = `${locale}:${text}`;
  const lookup = lookups.get(key) ?? lookUpTerms(text, locale);
  lookupsByContext.set(context, lookups.set(key, lookup));
  return lookup;
}
