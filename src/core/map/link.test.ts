import { eastward, HILL, sceneWith } from '@testing/mapScene';

import { bboxAround } from '../geo/bounds';
import { MapLink, type TileReader } from './link';
import { type AppMessage, readAppMessages } from './messages';

const NEED = { type: 'needTile', request: 4, source: 'detail', z: 13, x: 1, y: 2 };
const settle = () => new Promise((resolve) => setImmediate(resolve));
const withTrack = (count: number) =>
  sceneWith({ lines: [{ id: 't', look: 'track', points: eastward(count) }] });

function linked(readTile: TileReader = async () => null) {
  const link = new MapLink();
  const posts: AppMessage[][] = [];
  link.connect({ post: (text) => posts.push(readAppMessages(text)), readTile, hear: () => {} });
  const say = (message: object) => link.receive(JSON.stringify(message));
  const sent = (type: string) =>
    posts
      .splice(0)
      .flat()
      .filter((message) => message.type === type);
  return { link, posts, say, sent };
}

test('nothing is sent until the page listens, and then everything', () => {
  const { link, posts, say } = linked();
  link.show(withTrack(3), { centre: HILL }, true);
  link.setCursor(HILL);
  expect(posts).toEqual([]);
  say({ type: 'listening' });
  expect(posts).toHaveLength(1);
  expect(posts[0]!.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['theme', 'linePoints', 'camera', 'cursor']),
  );
});

test('a hidden map is sent nothing, and catches up in one message', () => {
  const { link, posts, say } = linked();
  link.show(withTrack(3), null, true);
  say({ type: 'listening' });
  posts.length = 0;
  eastward(100).forEach((centre, i) => link.show(withTrack(4 + i), { centre }, false));
  expect(posts).toEqual([]);
  link.show(withTrack(103), { centre: HILL }, true);
  expect(posts).toMatchObject([[{ type: 'linePoints', keep: 3 }, { camera: { centre: HILL } }]]);
});

test('a camera is applied when its value changes, and again after none', () => {
  const { link, say, sent } = linked();
  say({ type: 'listening' });
  const counts = [HILL, { ...HILL }, null, HILL].map((centre) => {
    link.show(sceneWith(), centre && { centre }, true);
    return sent('camera').length;
  });
  expect(counts).toEqual([1, 0, 0, 1]);
});

describe('a new page', () => {
  const elsewhere = { centre: { lat: 51.5, lon: 0 }, zoom: 12 };
  const fit = { fit: bboxAround(HILL, 500) };
  test.each([
    ['returns to where the user had moved', fit, true, elsewhere],
    ['fits what the old one fitted', fit, false, fit],
    ['follows at the zoom the old one had', { centre: HILL }, false, { centre: HILL, zoom: 12 }],
  ])('%s', (_, camera, userMoved, expected) => {
    const { link, say, sent, posts } = linked();
    link.show(withTrack(200), camera, true);
    say({ type: 'listening' });
    if (userMoved) say({ type: 'userMove' });
    say({ type: 'rested', ...elsewhere });
    link.pageGone();
    posts.length = 0;
    say({ type: 'listening' });
    expect(posts[0]).toContainEqual(expect.objectContaining({ type: 'linePoints', keep: 0 }));
    expect(sent('camera')).toEqual([{ type: 'camera', camera: expected, glide: false }]);
  });
});

test('a dragged selection is echoed only if the screen turns it down', () => {
  const { link, say, sent } = linked();
  say({ type: 'listening' });
  say({ type: 'selected', selection: [0, 0, 1, 1] });
  link.show(sceneWith({ selection: [0, 0, 1, 1] }), null, true);
  expect(sent('selection')).toEqual([]);
  say({ type: 'selected', selection: [0, 0, 9, 9] });
  link.show(sceneWith({ selection: [0, 0, 1, 1] }), null, true);
  expect(sent('selection')).toHaveLength(1);
});

test.each([
  ['stored', async () => Uint8Array.of(1, 2, 3), 'AQID'],
  ['missing', async () => null, null],
  ['unreadable', () => Promise.reject(new Error('bad file')), null],
])('a %s tile is answered', async (_, readTile, base64) => {
  const { say, sent } = linked(readTile);
  say({ type: 'listening' });
  say(NEED);
  await settle();
  expect(sent('tile')).toEqual([{ type: 'tile', request: 4, base64 }]);
});

test('a tile that a dead page asked for does not reach its successor', async () => {
  const { say, sent } = linked(async () => Uint8Array.of(1));
  say({ type: 'listening' });
  say(NEED);
  say({ type: 'listening' });
  await settle();
  expect(sent('tile')).toEqual([]);
});
