export interface StoreReview {
  /** The system decides whether to show its prompt, and does not report the outcome. */
  requestReview(): Promise<void>;
}
