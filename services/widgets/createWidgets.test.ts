import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { colorsByScheme } from '@/constants/colors';
import { buildPhoto } from '@/test/factories';
import { createFakeFileStore } from '@/test/fakes/createFakeFileStore';
import { buildMessageTile } from '@/utils/widgetEntries';

import { createFileStore } from '../files/createFileStore';
import { imageCodec } from '../photos/imageCodec';
import { registerAndroidWidgetTask } from './androidWidgets';
import { createWidgets } from './createWidgets';

jest.mock('../files/createFileStore');
jest.mock('../photos/imageCodec', () => ({ imageCodec: { encodeJpeg: jest.fn() } }));
jest.mock('expo-widgets', () => ({ widgetsDirectory: 'file:///group/', createWidget: jest.fn() }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const MEMORY_TILE = {
  kind: 'memory',
  title: 'Ferry',
  detail: 'We ran.',
  badge: '5 years ago',
  link: 'volvelle://memory/ferry',
  photo: buildPhoto({ id: 'photo' }),
};
const updateTimeline = jest.fn();
let files;

beforeEach(() => {
  jest.clearAllMocks();
  files = createFakeFileStore('file:///widgets');
  createFileStore.mockReturnValue(files);
  createWidget.mockReturnValue({ updateTimeline });
  imageCodec.encodeJpeg.mockResolvedValue({ bytes: Uint8Array.of(1, 2, 3) });
});

function publishTiles(tiles, startTimes = [0]) {
  const entries = tiles.map((tile, index) => ({ startsAt: startTimes[index], tile }));
  return createWidgets().publishEntries(entries, (photoId) => `file:///photos/${photoId}.jpg`);
}

/** Evaluates the serialized layout as the extension does: with only the components and modifiers in scope. */
function evaluateIosLayout(props, environment) {
  const createNode = (type, nodeProps) => ({ type: { name: type }, props: nodeProps });
  const components = Object.fromEntries(
    ['HStack', 'Image', 'Rectangle', 'Text', 'VStack', 'ZStack'].map((name) => [name, name]),
  );
  const scope = { ...modifiers, ...components, _jsx: createNode, _jsxs: createNode };
  const layout = new Function(...Object.keys(scope), `return ${createWidget.mock.lastCall[1]}`);
  return layout(...Object.values(scope))(props, environment);
}

async function renderWidget(size, colorScheme = 'light') {
  if (Platform.OS === 'ios') {
    const widgetFamily = size === 'small' ? 'systemSmall' : 'systemMedium';
    return evaluateIosLayout(updateTimeline.mock.lastCall[0][0].props, { widgetFamily, colorScheme });
  }
  const widgetInfo = { width: size === 'small' ? 160 : 340, height: 160 };
  return (await requestWidgetUpdate.mock.lastCall[0].renderWidget(widgetInfo))[colorScheme];
}

/** Calls the app's own components, which leaves only the library's. */
function expandElement({ type, props }) {
  if (typeof type === 'function' && !type.name.match(/^(Flex|Image|Overlap|Svg|Text)Widget$/))
    return expandElement(type(props));
  const { children, ...ownProps } = props;
  const childElements = [children].flat().filter((child) => child && typeof child === 'object');
  const text = typeof children === 'string' ? children : props.text;
  return { name: type.name, text, props: ownProps, children: childElements.map(expandElement) };
}

function describeNode({ name, text, children }) {
  return text ?? (children.length > 0 ? `${name}(${children.map(describeNode).join(', ')})` : name);
}

const describeLayout = async (size) => describeNode(expandElement(await renderWidget(size)));
const serializeLayout = async (size, colorScheme) =>
  JSON.stringify(expandElement(await renderWidget(size, colorScheme)));

describe('layout trees', () => {
  test.each([
    {
      name: 'a small memory',
      size: 'small',
      tile: MEMORY_TILE,
      ios: 'ZStack(ZStack(Image, Rectangle, VStack(5 years ago, Ferry)))',
      android: 'OverlapWidget(OverlapWidget(ImageWidget, FlexWidget(5 YEARS AGO, Ferry)))',
    },
    {
      name: 'a medium memory',
      size: 'medium',
      tile: MEMORY_TILE,
      ios: 'ZStack(HStack(ZStack(Image), VStack(5 years ago, Ferry, We ran.)))',
      android: 'OverlapWidget(FlexWidget(ImageWidget, FlexWidget(FlexWidget(5 YEARS AGO), Ferry, We ran.)))',
    },
    {
      name: 'a small memory without a photo or note',
      size: 'small',
      tile: { ...MEMORY_TILE, photo: null, detail: '' },
      ios: 'ZStack(HStack(VStack(5 years ago, Ferry)))',
      android: 'OverlapWidget(FlexWidget(FlexWidget(FlexWidget(5 YEARS AGO), Ferry)))',
    },
    ...['small', 'medium'].map((size) => ({
      name: `the ${size} lock tile`,
      size,
      tile: buildMessageTile('locked'),
      ios: 'ZStack(VStack(Image, Your memories, Unlock with Premium))',
      android: 'OverlapWidget(FlexWidget(FlexWidget(SvgWidget), Your memories, Unlock with Premium))',
    })),
  ])('$name', async ({ size, tile, ...expectedTrees }) => {
    await publishTiles([tile]);

    expect(await describeLayout(size)).toBe(expectedTrees[Platform.OS]);
  });

  test('a tap opens the memory', async () => {
    await publishTiles([MEMORY_TILE]);

    const { props } = expandElement(await renderWidget('small'));

    expect(props).toMatchObject(
      Platform.select({
        ios: { modifiers: expect.arrayContaining([modifiers.widgetURL(MEMORY_TILE.link)]) },
        android: { clickAction: 'OPEN_URI', clickActionData: { uri: MEMORY_TILE.link } },
      }),
    );
  });

  test('the image is the thumbnail', async () => {
    await publishTiles([MEMORY_TILE]);

    expect(await serializeLayout('small', 'light')).toContain(
      Platform.select({
        ios: 'file:///widgets/thumbnails/photo.jpg',
        android: 'data:image/jpeg;base64,AQID',
      }),
    );
  });

  test.each(['light', 'dark'])('the colours are those of the %s theme', async (colorScheme) => {
    await publishTiles([MEMORY_TILE]);

    const layout = await serializeLayout('medium', colorScheme);

    const { surface, textPrimary, textSecondary, accent } = colorsByScheme[colorScheme];
    for (const color of [surface, textPrimary, textSecondary, accent]) expect(layout).toContain(color);
  });
});

describe('storage', () => {
  test('the lock tile leaves no journal text or photo behind', async () => {
    await publishTiles([MEMORY_TILE]);

    await publishTiles([buildMessageTile('locked')]);

    const storedFiles = [...files.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString()]);
    expect(JSON.stringify([storedFiles, updateTimeline.mock.lastCall])).not.toMatch(/ferry|thumbnails/i);
  });

  test('a photo is resized only once', async () => {
    await publishTiles([MEMORY_TILE]);
    await publishTiles([MEMORY_TILE]);

    expect(imageCodec.encodeJpeg).toHaveBeenCalledTimes(1);
  });

  test('a memory whose photo is unreadable keeps its text', async () => {
    imageCodec.encodeJpeg.mockRejectedValue(new Error('undecodable'));

    await publishTiles([MEMORY_TILE]);

    expect(await describeLayout('small')).toMatch(/^(?!.*Image).*Ferry/);
  });
});

if (Platform.OS === 'ios') {
  test('the timeline has each entry’s date, and only text as props', async () => {
    await publishTiles([buildMessageTile('locked')], [86_400_000]);

    const [{ date, props }] = updateTimeline.mock.lastCall[0];
    expect(date).toEqual(new Date(86_400_000));
    expect(new Set(Object.values(props).map((value) => typeof value))).toEqual(new Set(['string']));
  });

  test('the placeholder renders without props', () => {
    createWidgets();

    const placeholder = evaluateIosLayout({}, { widgetFamily: 'systemSmall' });

    expect(describeNode(expandElement(placeholder))).toBe('ZStack(VStack(Image, Volvelle))');
  });
} else {
  async function runWidgetTask() {
    registerAndroidWidgetTask();
    const drawWidget = jest.fn();
    await registerWidgetTaskHandler.mock.lastCall[0]({
      widgetInfo: { width: 160, height: 160 },
      renderWidget: drawWidget,
    });
    return describeNode(expandElement(drawWidget.mock.lastCall[0].light));
  }

  test('the background task draws the entry that is current', async () => {
    const tiles = [MEMORY_TILE, buildMessageTile('empty'), buildMessageTile('locked')];
    await publishTiles(tiles, [0, 1, Number.MAX_SAFE_INTEGER]);

    expect(await runWidgetTask()).toContain('A blank page');
  });

  test('the background task asks to open an app that has never run', async () => {
    expect(await runWidgetTask()).toContain('Open Volvelle');
  });
}
