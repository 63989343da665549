import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, createRef, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { START_LIMIT_MS } from '@core/map/health';
import { readAppMessages } from '@core/map/messages';
import { eastward, HILL } from '@testing/mapScene';

import { WalkMap, type WalkMapHandle } from './WalkMap';

/** Every web view that is mounted, oldest first. */
const mockPages: { props: any; posts: string[] }[] = [];
const mockFocus = createContext(true);

jest.mock('./page.generated', () => ({ MAP_PAGE: '<html></html>' }), { virtual: true });
jest.mock('expo-router', () => ({
  useIsFocused: () => jest.requireActual('react').use(mockFocus),
}));
jest.mock('@data/areaPackages', () => ({
  readTile: async () => Uint8Array.of(1),
  storedCoverage: async () => [],
}));
jest.mock('react-native-webview', () => ({
  WebView: function WebView(props) {
    const React = jest.requireActual('react');
    const [page] = React.useState({ posts: [] });
    Object.assign(page, { props });
    React.useImperativeHandle(props.ref, () => ({ postMessage: (text) => page.posts.push(text) }));
    React.useEffect(() => {
      mockPages.push(page);
      return () => mockPages.splice(mockPages.indexOf(page), 1);
    }, [page]);
    return null;
  },
}));

const Focus = mockFocus;
const ROUTE = [{ id: 'r', look: 'ahead' as const, points: eastward(60), arrows: true }];

const say = (message: object, page = mockPages[0]) =>
  act(async () => page.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
const sent = (type: string, page = mockPages[0]) =>
  page.posts.flatMap(readAppMessages).filter((message) => message.type === type);
const kill = () => act(async () => mockPages[0].props.onRenderProcessGone());
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function open(map: ReactElement) {
  await render(map);
  await say({ type: 'listening' });
  await say({ type: 'drawn' });
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

test('the page may not be led anywhere', async () => {
  await open(<WalkMap />);
  const { onShouldStartLoadWithRequest: mayLoad, originWhitelist, source } = mockPages[0].props;
  const urls = [source.baseUrl, 'https://example.org/', `${source.baseUrl}x`, 'tel:1'];
  expect(urls.map((url) => mayLoad({ url }))).toEqual([true, false, false, false]);
  expect(originWhitelist).toEqual(['*']);
});

test('a tap on a line goes to onLinePress, and any other to onPress', async () => {
  const on = { onPress: jest.fn(), onLinePress: jest.fn(), onLongPress: jest.fn() };
  await open(<WalkMap lines={ROUTE} {...on} />);
  await say({ type: 'press', at: HILL, lineId: 'r' });
  await say({ type: 'press', at: HILL, lineId: null });
  await say({ type: 'longPress', at: HILL });
  expect(Object.values(on).map((fn) => fn.mock.calls)).toEqual([[[HILL]], [['r']], [[HILL]]]);
});

test('a screen can supply the overview', async () => {
  await open(<WalkMap readOverviewTile={async () => Uint8Array.of(2)} />);
  await say({ type: 'needTile', request: 0, source: 'overview', z: 9, x: 1, y: 1 });
  await say({ type: 'needTile', request: 1, source: 'detail', z: 13, x: 1, y: 1 });
  expect(sent('tile').map(({ base64 }) => base64)).toEqual(['Ag==', 'AQ==']);
});

test('a page that dies is replaced, and its successor is told everything', async () => {
  const ref = createRef<WalkMapHandle>();
  await open(<WalkMap ref={ref} lines={ROUTE} />);
  ref.current.setCursor(HILL);
  const [dead] = mockPages;
  await kill();
  expect(mockPages).toHaveLength(1);
  expect(mockPages[0]).not.toBe(dead);
  expect(screen.getByTestId('map')).toBeBusy();
  await say({ type: 'listening' });
  await say({ type: 'drawn' });
  expect(sent('linePoints')[0].add).toHaveLength(60);
  expect(sent('cursor')).toEqual([{ type: 'cursor', at: HILL }]);
  expect(screen.getByTestId('map')).not.toBeBusy();
});

test('deaths that are minutes apart are each forgiven', async () => {
  await open(<WalkMap />);
  for (let i = 0; i < 5; i++) {
    await kill();
    await say({ type: 'drawn' });
    await wait(90_000);
  }
  expect(mockPages).toHaveLength(1);
});

test.each([
  ['has no WebGL', () => say({ type: 'unable' })],
  ['never draws', () => wait(START_LIMIT_MS)],
  [
    'keeps dying',
    async () => {
      for (let i = 0; i < 3; i++) await kill();
    },
  ],
])('a page that %s gives way to the plain map', async (_, fail) => {
  const markers = [{ id: 'p', at: HILL, look: 'place' as const, label: '</script> 🥾' }];
  await render(<WalkMap lines={ROUTE} markers={markers} camera={{ centre: HILL, zoom: 16 }} />);
  await fail();
  await fireEvent(screen.getByTestId('plain-map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 700 } },
  });
  expect(mockPages).toEqual([]);
  expect(screen.getByTestId('plain-ahead')).toBeOnTheScreen();
  expect(screen.getByTestId('plain-arrows')).toBeOnTheScreen();
  expect(screen.getByText('50 m')).toBeOnTheScreen();
  expect(screen.getByText('</script> 🥾')).toBeOnTheScreen();
});

test('with the phone locked nothing is sent, and a killed page waits for the unlock', async () => {
  const moveTo = (state: string) =>
    act(async () => {
      AppState.currentState = state;
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
    });
  await open(<WalkMap />);
  await moveTo('background');
  await screen.rerender(<WalkMap lines={ROUTE} />);
  expect(sent('linePoints')).toEqual([]);
  await kill();
  await wait(2 * START_LIMIT_MS);
  expect(mockPages).toEqual([]);
  await moveTo('active');
  await say({ type: 'listening' });
  expect(sent('linePoints')).toHaveLength(1);
});

test('a deep stack of screens keeps two pages', async () => {
  const stack = (depth: number) => (
    <>
      {Array.from({ length: depth }, (_, i) => (
        <Focus key={i} value={i === depth - 1}>
          <WalkMap />
        </Focus>
      ))}
    </>
  );
  await render(stack(1));
  const counts = [];
  for (const depth of [2, 3, 4, 3, 2]) {
    await screen.rerender(stack(depth));
    counts.push(mockPages.length);
  }
  expect(counts).toEqual([2, 2, 2, 1, 1]);
});
