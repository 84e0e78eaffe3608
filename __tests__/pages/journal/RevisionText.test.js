import {fireEvent, screen} from '@testing-library/react-native';

import {OpenVersePreviewContext} from '../../../components/text/VersePreviewContext';
import {RevisionText} from '../../../pages/journal/revisions/RevisionText';
import {renderComponent} from '../../components/renderComponent';

test('a passage that an earlier version cites twice has one chip, which opens the preview', async () => {
  const openVersePreview = jest.fn();
  renderComponent(
    <OpenVersePreviewContext value={openVersePreview}>
      <RevisionText bodyHtml="<p>Read <b>Jn</b> 3:16.</p><p>John 3:16</p>" />
    </OpenVersePreviewContext>,
  );

  fireEvent.press(await screen.findByRole('button', {name: 'John 3:16'}));

  expect(openVersePreview).toHaveBeenCalledWith({
    osis: 'John.3.16',
    isInSheet: false,
  });
});
