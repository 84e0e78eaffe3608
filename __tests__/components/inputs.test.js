import {screen, userEvent} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {FormTextField} from '../../components/inputs/FormTextField';
import {Stepper} from '../../components/inputs/Stepper';
import {TextField} from '../../components/inputs/TextField';
import {WeekdaySelector} from '../../components/inputs/WeekdaySelector';
import {renderComponent} from './renderComponent';

const services = {
  locale: {
    getFirstWeekday: () => 1,
    getLanguageTag: () => 'en-GB',
    getUses24HourClock: () => true,
  },
};

function MinutesForm() {
  const {control} = useForm({
    mode: 'onBlur',
    resolver: () => ({
      values: {},
      errors: {minutes: {type: 'max', message: 'common.decrease'}},
    }),
  });
  return (
    <FormTextField
      control={control}
      name="minutes"
      label="Minutes"
      errorValues={{label: 'the minutes'}}
    />
  );
}

test('FormTextField translates its error with errorValues', async () => {
  renderComponent(<MinutesForm />);

  await userEvent.type(screen.getByLabelText('Minutes'), '900');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Decrease the minutes',
  );
});

test('TextField hides a password until it is revealed', async () => {
  renderComponent(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', {name: 'Show password'}));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('Stepper clamps a step to max', async () => {
  const onChange = jest.fn();
  renderComponent(
    <Stepper label="Minutes" value={8} step={5} max={10} onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('button', {name: 'Increase Minutes'}));

  expect(onChange).toHaveBeenCalledWith(10);
});

test('WeekdaySelector starts with the first weekday of the locale', () => {
  renderComponent(<WeekdaySelector value={[]} />, {services});

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Monday');
});

test.each([
  ['Sunday', [0, 1, 3]],
  ['Monday', [3]],
])('WeekdaySelector toggles %s', async (name, expectedWeekdays) => {
  const onChange = jest.fn();
  renderComponent(<WeekdaySelector value={[1, 3]} onChange={onChange} />, {
    services,
  });

  await userEvent.press(screen.getByRole('checkbox', {name}));

  expect(onChange).toHaveBeenCalledWith(expectedWeekdays);
});
