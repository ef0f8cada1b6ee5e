/** A friend counts as not seen recently after more than this many days. */
export const ABSENCE_DAY_COUNT = 30;
