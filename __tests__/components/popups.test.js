import {screen, userEvent} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {ActionSheet} from '../../components/popups/ActionSheet';
import {Sheet} from '../../components/popups/Sheet';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {renderComponent} from './renderComponent';

function ArchiveButton() {
  const {showSnackbar} = useSnackbar();
  const snackbar = {
    message: 'Archived',
    actionLabel: 'Undo',
    onAction: () => showSnackbar({message: 'Restored'}),
  };
  return <Button label="Archive" onPress={() => showSnackbar(snackbar)} />;
}

afterEach(() => jest.restoreAllMocks());

test('Sheet renders nothing while closed', () => {
  renderComponent(<Sheet isOpen={false} title="Options" />);

  expect(screen.queryByText('Options')).toBeNull();
});

test('Sheet consumes Android Back and closes', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderComponent(<Sheet title="Options" onClose={onClose} />);
  const [, handleBack] = addEventListener.mock.lastCall;

  expect(handleBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('ActionSheet closes before it runs the chosen action', async () => {
  const calls = [];
  renderComponent(
    <ActionSheet
      title="Options"
      actions={[{label: 'Edit', onPress: () => calls.push('edit')}]}
      onClose={() => calls.push('close')}
    />,
  );

  await userEvent.press(await screen.findByRole('button', {name: 'Edit'}));

  expect(calls).toEqual(['close', 'edit']);
});

test('a snackbar shown by the action of another stays visible', async () => {
  renderComponent(<ArchiveButton />);
  await userEvent.press(screen.getByRole('button', {name: 'Archive'}));

  await userEvent.press(await screen.findByRole('button', {name: 'Undo'}));

  expect(await screen.findByText('Restored')).toBeOnTheScreen();
});
