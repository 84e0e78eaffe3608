import {fireEvent, screen} from '@testing-library/react-native';
import {setStringAsync} from 'expo-clipboard';
import {Share} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {useShareMessage} from '../../components/useShareMessage';
import {renderComponent} from './renderComponent';

jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn()}));

function ShareButton() {
  const shareMessage = useShareMessage();
  return (
    <Button
      label="Share"
      onPress={() => shareMessage({message: 'Text', copiedMessage: 'Copied'})}
    />
  );
}

test.each([
  {isCopied: true, expected: 'Copied'},
  {isCopied: false, expected: 'We could not copy that. Please try again.'},
])(
  'without a share sheet, a copy that resolves $isCopied shows "$expected"',
  async ({isCopied, expected}) => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('Not supported'));
    setStringAsync.mockResolvedValue(isCopied);
    renderComponent(<ShareButton />);

    fireEvent.press(screen.getByRole('button', {name: 'Share'}));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);
