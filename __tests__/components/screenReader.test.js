import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {SwitchRow} from '../../components/lists/SwitchRow';
import {ModalLayer} from '../../components/popups/ModalLayer';
import {ModalView} from '../../components/popups/ModalView';
import {Notice} from '../../components/states/Notice';
import {AppText} from '../../components/text/AppText';
import {screenReader} from '../../services/native/screenReader';
import {ServicesContext} from '../../services/ServicesContext';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

function Layers({modalLabels}) {
  return (
    <ServicesContext value={{screenReader}}>
      <ModalLayer>
        <AppText>Page</AppText>
      </ModalLayer>
      {modalLabels.map((label) => (
        // aria-modal, which only a browser applies, would also hide the siblings.
        <ModalView key={label} label={label} aria-modal={false}>
          <AppText>{label}</AppText>
        </ModalView>
      ))}
    </ServicesContext>
  );
}

beforeEach(() => jest.clearAllMocks());

test('an error is announced with its title when it mounts', () => {
  render(<Notice tone="error" title="Not saved." message="Try again." />);

  expect(announce).toHaveBeenCalledWith('Not saved. Try again.', {queue: true});
});

test('live text is announced only when it changes', () => {
  render(<AppText aria-live="polite">1 result</AppText>);

  screen.rerender(<AppText aria-live="polite">2 results</AppText>);

  expect(announce.mock.calls).toEqual([['2 results', {queue: true}]]);
});

test('live text has the native live region prop of Android', () => {
  render(<AppText aria-live="polite">1 result</AppText>);

  expect(screen.getByText('1 result')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

test('a switch has the native label prop', () => {
  render(<SwitchRow title="Mute" value={false} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Mute');
});

test('only the top modal is accessible', () => {
  render(<Layers modalLabels={['Lower', 'Upper']} />);

  expect(screen.getByText(/Page|Lower|Upper/)).toHaveTextContent('Upper');
});

test('the page is accessible again after the last modal closes', () => {
  render(<Layers modalLabels={['Sheet']} />);

  screen.rerender(<Layers modalLabels={[]} />);

  expect(screen.getByText('Page')).toBeOnTheScreen();
});

test('a modal takes the focus when it opens', () => {
  render(<Layers modalLabels={['Sheet']} />);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenLastCalledWith(
    expect.anything(),
    'focus',
  );
});
