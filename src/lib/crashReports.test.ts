// The real Bugsnag client and the real netinfo, over stand-ins for the network and the disk.

const KEY = '0123456789abcdef0123456789abcdef';
const DEVICE_ID = 'cabcdefghijklmnopqrstuvwx';
const mockFiles = new Map();

jest.mock('expo-secure-store', () => ({
  getItem: () => 'cabcdefghijklmnopqrstuvwx',
  setItem() {},
}));
jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digestStringAsync: async () => '' }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    exists = true;
    list = () => [];
    write = (text) => mockFiles.set(this.uri, text);
    delete() {
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: { uri: 'cache' } } };
});

const pause = () => new Promise((resolve) => setTimeout(resolve, 20));
let uncaught, crashScreen;

async function launch({ key = KEY, connected = true } = {}) {
  jest.resetModules();
  mockFiles.clear();
  jest.doMock('./buildSettings', () => ({ buildSettings: { bugsnagKey: key } }));
  global.fetch = jest.fn(async () => ({ ok: true, status: 204, text: async () => '' }));
  uncaught = crashScreen = jest.fn();
  global.ErrorUtils = {
    getGlobalHandler: () => uncaught,
    setGlobalHandler: (handler) => (uncaught = handler),
  };
  Object.assign(require('react-native').TurboModuleRegistry.get('RNCNetInfo'), {
    configure() {},
    addListener() {},
    removeListeners() {},
    // iOS does not say whether the internet is reachable, so netinfo would go and look.
    getCurrentState: async () => ({ type: connected ? 'wifi' : 'none', isConnected: connected }),
  });
  const reports = require('./crashReports');
  reports.startCrashReports();
  reports.startCrashReports();
  await pause();
  return reports;
}

const sentBodies = () => fetch.mock.calls.map(([, { body }]) => body);

test('starting sends nothing: no session, and no reachability probe', async () => {
  await launch();
  expect(require('@bugsnag/expo').isStarted()).toBe(true);
  expect(await require('./network').isConnected()).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});

test('without a key nothing starts, and reporting is harmless', async () => {
  const { reportCrash } = await launch({ key: null });
  reportCrash(new Error('broken'));
  await pause();
  expect(require('@bugsnag/expo').isStarted()).toBe(false);
  expect(fetch).not.toHaveBeenCalled();
});

test('a report holds no position, area address, breadcrumb or device id', async () => {
  const { reportCrash } = await launch();
  require('@bugsnag/expo').leaveBreadcrumb('at 51.5596');
  const cause = new Error('GET https://areas.example/camden/13-4092-2722.walkarea');
  const error = new Error('No path\n    at 51.5596,-0.1598 (tile:4092:2722)', { cause });
  error.stack = `Error: ${error.message}\n    at snap (/var/Bundle/6F1C-44D2/Walk.app/main.jsbundle:1:77)`;
  reportCrash(error);
  reportCrash({ lat: 51.5596, lon: -0.1598, nested: [{ cell: '4092-2722' }] });
  await pause();

  expect(fetch.mock.calls.map(([url]) => url)).toEqual(Array(2).fill('https://notify.bugsnag.com'));
  const [event] = JSON.parse(sentBodies()[0]).events;
  expect(event.exceptions.map(({ message }) => message)).toEqual([
    'No path\n    at #,-# (tile:#:#)',
    'GET <address>',
  ]);
  expect(event.exceptions[0].stacktrace).toEqual([
    { file: 'main.jsbundle', method: 'snap', lineNumber: 1, columnNumber: 77 },
  ]);
  expect([event.breadcrumbs, event.user, event.session]).toEqual([[], {}, undefined]);
  for (const secret of ['51.5596', '0.1598', '4092-', 'camden', '6F1C', DEVICE_ID])
    expect(sentBodies().join()).not.toContain(secret);
});

test('a report that Bugsnag queues after a failed request is clean too, and can be removed', async () => {
  const { removeQueuedCrashReports } = await launch();
  const error = new Error('No path near 51.5596');
  fetch.mockRejectedValue(new Error('Network request failed'));
  uncaught(error, true);
  await pause();
  expect([...mockFiles.values()]).toEqual([expect.stringContaining('No path near #')]);
  expect([...mockFiles.values()].join()).not.toContain('51.5596');
  expect(crashScreen).toHaveBeenCalledWith(error, true);
  removeQueuedCrashReports();
  expect(mockFiles.size).toBe(0);
});

test('offline, a report is dropped and not queued', async () => {
  const { reportCrash } = await launch({ connected: false });
  reportCrash(new Error('caught'));
  uncaught(new Error('uncaught'), true);
  await pause();
  expect([sentBodies(), mockFiles.size]).toEqual([[], 0]);
  expect(crashScreen).toHaveBeenCalledTimes(1);
});
