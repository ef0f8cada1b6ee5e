// Screens read the date and the hour, so their tests start at a fixed Wednesday noon. Timers stay real.
jest.useFakeTimers({
  now: new Date('2027-01-13T12:00:00Z'),
  advanceTimers: true,
  doNotFake: [
    'cancelAnimationFrame',
    'cancelIdleCallback',
    'clearImmediate',
    'clearInterval',
    'clearTimeout',
    'hrtime',
    'nextTick',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'requestIdleCallback',
    'setImmediate',
    'setInterval',
    'setTimeout',
  ],
});
