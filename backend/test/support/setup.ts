import fc from 'fast-check';

// A random seed would let a property test pass on one run and fail on the next.
fc.configureGlobal({ seed: 1 });
