import {act, fireEvent, screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {ListRow} from '../../components/lists/ListRow';
import {VirtualList} from '../../components/lists/VirtualList';
import {Sheet} from '../../components/popups/Sheet';
import {LinkedText} from '../../components/text/LinkedText';
import {OpenVersePreviewContext} from '../../components/text/VersePreviewContext';
import * as references from '../../logic/scripture/references';
import {renderComponent} from './renderComponent';

const TEXT = <LinkedText>Read jn 3:16 today.</LinkedText>;
const FRAME_HEIGHT = 800;
const TEXT_HEIGHT = 20;

afterEach(() => jest.restoreAllMocks());

test.each([
  {isInSheet: false, element: TEXT},
  {isInSheet: true, element: <Sheet title="Note">{TEXT}</Sheet>},
])(
  'a reference opens the preview when isInSheet is $isInSheet',
  async ({isInSheet, element}) => {
    const openVersePreview = jest.fn();
    renderComponent(
      <OpenVersePreviewContext value={openVersePreview}>
        <Portal.Host>{element}</Portal.Host>
      </OpenVersePreviewContext>,
    );

    fireEvent.press(await screen.findByRole('link', {name: 'jn 3:16'}));

    expect(openVersePreview).toHaveBeenCalledWith({
      osis: 'John.3.16',
      isInSheet,
    });
  },
);

/** Renders `TEXT` in a list, where it measures at `position.y`. Returns a spy on the parser. */
async function renderInList(position) {
  const findReferences = jest.spyOn(references, 'findReferences');
  jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation(function measureInWindow(callback) {
      return this instanceof Text
        ? callback(0, position.y, 390, TEXT_HEIGHT)
        : callback(0, 0, 390, FRAME_HEIGHT);
    });
  Text.prototype.measureInWindow = View.prototype.measureInWindow;
  renderComponent(
    <VirtualList data={['row']} renderItem={() => TEXT} testID="list" />,
  );
  await screen.findByText('Read jn 3:16 today.');
  await act(async () => {});
  return findReferences;
}

test.each([-TEXT_HEIGHT, FRAME_HEIGHT])(
  'a mounted row outside the viewport, at y = %i, is not parsed',
  async (y) => {
    expect(await renderInList({y})).not.toHaveBeenCalled();
  },
);

test('a row is parsed when it scrolls into the viewport', async () => {
  const position = {y: FRAME_HEIGHT};
  await renderInList(position);

  position.y = 400;
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: {
      contentOffset: {x: 0, y: 400},
      contentSize: {width: 390, height: 2 * FRAME_HEIGHT},
      layoutMeasurement: {width: 390, height: FRAME_HEIGHT},
    },
  });

  expect(await screen.findByRole('link', {name: 'jn 3:16'})).toBeOnTheScreen();
});

test('lines after numberOfLines are not parsed', async () => {
  renderComponent(
    <LinkedText numberOfLines={1}>{'John 3:16\nJohn 3:17'}</LinkedText>,
  );

  expect(await screen.findAllByRole('link')).toHaveLength(1);
});

test('a reference in a row title opens the preview', async () => {
  const openVersePreview = jest.fn();
  renderComponent(
    <OpenVersePreviewContext value={openVersePreview}>
      <ListRow title="Read jn 3:16" hasLinkedTitle onPress={jest.fn()} />
    </OpenVersePreviewContext>,
  );

  fireEvent.press(await screen.findByText('jn 3:16'));

  expect(openVersePreview).toHaveBeenCalledTimes(1);
});

test('a link of findLinks replaces the reference that it overlaps', async () => {
  const findLinks = () => [{startIndex: 0, endIndex: 11, onPress: jest.fn()}];
  renderComponent(
    <LinkedText findLinks={findLinks}>a/John 3:16 and Mark 1:1</LinkedText>,
  );

  await screen.findByRole('link', {name: 'Mark 1:1'});

  expect(screen.queryByRole('link', {name: 'John 3:16'})).toBeNull();
});
