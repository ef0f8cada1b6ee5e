/** A full stop after one of these does not end a sentence. Normalized, separated by white space. */
export const ABBREVIATIONS = `
  dr mr mrs ms mme mlle prof st vs approx env incl apt jan feb aug sept oct nov dec janv fevr avr
  juil`;
