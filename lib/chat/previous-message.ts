/**
 * Returns the id of the message that a correction typed now refers to. `items` is read again after
 * each write, so on a slow phone it can still lack the message that was sent last.
 */
export function getPreviousMessageId(
  items: readonly { id: string }[],
  lastSentId: string | undefined,
): string | null {
  if (lastSentId !== undefined && !items.some(({ id }) => id === lastSentId)) {
    return lastSentId;
  }
  return items.at(-1)?.id ?? null;
}
