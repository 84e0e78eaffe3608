import {fireEvent, screen} from '@testing-library/react-native';
import {Portal} from 'react-native-paper';
import {Sheet} from '../../components/popups/Sheet';
import {LinkedText} from '../../components/text/LinkedText';
import {OpenVersePreviewContext} from '../../components/text/VersePreviewContext';
import {renderComponent} from './renderComponent';

const TEXT = <LinkedText>Read jn 3:16 today.</LinkedText>;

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
