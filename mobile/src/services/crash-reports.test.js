import Event from '@bugsnag/core/event';

/** The service as a build with this key would load it. */
function startWithKey(apiKey) {
  jest.resetModules();
  jest.doMock('./log', () => ({ log: { error: jest.fn() } }));
  require('expo-constants').default.expoConfig.extra.bugsnag = { apiKey };
  const { startCrashReports, reportCrash } = require('./crash-reports');
  startCrashReports();
  return { reportCrash, bugsnag: require('@bugsnag/expo') };
}

test('is off without a key', () => {
  const { reportCrash, bugsnag } = startWithKey(undefined);
  reportCrash(new Error('Broken'));
  expect(bugsnag.start).not.toHaveBeenCalled();
  expect(bugsnag.notify).not.toHaveBeenCalled();
});

test('sends the fault, but no token, link, phone, email or position', () => {
  const { bugsnag } = startWithKey('0123456789abcdef0123456789abcdef');
  const [{ onError, enabledBreadcrumbTypes }] = bugsnag.start.mock.lastCall;
  const secrets = [
    'Zk3-9fQw_1LmN8xYtR4vBc7HsJ2pAe6D',
    'https://tracker.example/t/short',
    '+44 20 7946 0123',
    'dana@example.com',
    '51.50012',
    '-0.10034',
  ];
  const event = new Event('TypeError', `Cannot send ${secrets.join(' and ')}`);
  event.addMetadata('error', { thrown: secrets });
  event.breadcrumbs = [{ message: secrets.join() }];
  onError(event);

  const report = JSON.stringify(event);
  expect(enabledBreadcrumbTypes).toEqual([]);
  expect(report).toContain('Cannot send');
  for (const secret of secrets) expect(report).not.toContain(secret);
});
