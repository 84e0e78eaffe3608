import {screen, userEvent} from '@testing-library/react-native';
import {ErrorBoundary} from '../../components/states/ErrorBoundary';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {AppText} from '../../components/text/AppText';
import {renderComponent} from './renderComponent';

test.each([
  [false, 1],
  [true, 0],
])('isOnline %s renders %i offline banners', (isOnline, expectedCount) => {
  const network = {subscribe: () => jest.fn(), getIsOnline: () => isOnline};

  renderComponent(<OfflineBanner />, {services: {network}});

  expect(screen.queryAllByText(/until you reconnect/)).toHaveLength(
    expectedCount,
  );
});

describe('ErrorBoundary', () => {
  const renderError = new Error('render failed');
  let Content;
  let onError;

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    onError = jest.fn();
    Content = jest.fn(() => {
      throw renderError;
    });
    renderComponent(
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>,
    );
  });

  afterEach(() => console.error.mockRestore());

  test('passes a render error to onError', () => {
    expect(onError).toHaveBeenCalledWith(renderError);
  });

  test('remounts its children on Try again', async () => {
    Content.mockImplementation(() => <AppText>Recovered</AppText>);

    await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
