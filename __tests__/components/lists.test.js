import {screen, userEvent} from '@testing-library/react-native';
import {IconButton} from '../../components/buttons/IconButton';
import {ListRow} from '../../components/lists/ListRow';
import {SwitchRow} from '../../components/lists/SwitchRow';
import {renderComponent} from './renderComponent';

test('ListRow renders its trailing control outside its pressable', () => {
  renderComponent(
    <ListRow
      title="Pray"
      onPress={jest.fn()}
      trailing={<IconButton icon="pencil" label="Edit" />}
    />,
  );

  expect(screen.getByRole('button', {name: 'Pray'})).not.toContainElement(
    screen.getByRole('button', {name: 'Edit'}),
  );
});

test('SwitchRow toggles when its title is pressed', async () => {
  const onChange = jest.fn();
  renderComponent(
    <SwitchRow title="Hide completed" value={false} onChange={onChange} />,
  );

  await userEvent.press(screen.getByText('Hide completed'));

  expect(onChange.mock.calls).toEqual([[true]]);
});
