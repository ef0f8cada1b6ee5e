/** A category rule applies once the user has made the same correction this many times. */
export const MIN_RULE_HIT_COUNT = 2;
