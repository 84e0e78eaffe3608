import {act, render, screen, userEvent} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {IconButton} from '../../components/buttons/IconButton';
import {ListRow} from '../../components/lists/ListRow';
import {SwitchRow} from '../../components/lists/SwitchRow';
import {VirtualList} from '../../components/lists/VirtualList';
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

test('VirtualList ignores a late layout event of a removed row', () => {
  function Cell(props) {
    return <View {...props} testID={`cell.${props.index}`} />;
  }
  function renderList(names) {
    return (
      <VirtualList
        data={names}
        renderItem={({item}) => <Text>{item}</Text>}
        CellRendererComponent={Cell}
      />
    );
  }
  render(renderList(['Psalms', 'Silence']));
  const {onLayout} = screen.getByTestId('cell.1').props;
  screen.rerender(renderList(['Psalms']));

  const event = {nativeEvent: {layout: {width: 390, height: 60}}};

  expect(() => act(() => onLayout(event))).not.toThrow();
});
