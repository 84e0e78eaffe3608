import {screen, userEvent} from '@testing-library/react-native';
import {Button} from '../../components/buttons/Button';
import {CheckButton} from '../../components/buttons/CheckButton';
import {renderComponent} from './renderComponent';

test.each(['isLoading', 'isDisabled'])(
  'Button ignores a press when %s',
  async (propName) => {
    const onPress = jest.fn();
    renderComponent(
      <Button label="Save" onPress={onPress} {...{[propName]: true}} />,
    );

    await userEvent.press(screen.getByRole('button', {name: 'Save'}));

    expect(onPress).not.toHaveBeenCalled();
  },
);

test('CheckButton triggers a haptic on press', async () => {
  const haptics = {triggerLightImpact: jest.fn()};
  renderComponent(
    <CheckButton label="Pray" isChecked={false} onPress={jest.fn()} />,
    {services: {haptics}},
  );

  await userEvent.press(screen.getByRole('checkbox', {name: 'Pray'}));

  expect(haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
});
