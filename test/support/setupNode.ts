// Only `Date` is fake, so that no result depends on the day of the run. zip.js and the services need real timers.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-09T12:00:00Z'),
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'],
  });
});
