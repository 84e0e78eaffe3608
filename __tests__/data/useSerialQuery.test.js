import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {renderHook, waitFor} from '@testing-library/react-native';

import {callFunction} from '../../data/backend/callFunction';
import {useSerialQuery} from '../../data/backend/useSerialQuery';

jest.mock('../../data/backend/callFunction', () => ({callFunction: jest.fn()}));
jest.mock('../../data/session/SessionContext', () => ({
  useSession: () => ({userId: 'ana'}),
}));
jest.mock('../../services/ServicesContext', () => ({useServices: () => ({})}));

test('only the latest input is sent after the running call ends', async () => {
  const client = new QueryClient();
  let resolveFirstCall;
  callFunction
    .mockReturnValueOnce(new Promise((resolve) => (resolveFirstCall = resolve)))
    .mockResolvedValue('latest result');
  const {result, rerender} = renderHook(
    (input) => useSerialQuery({name: 'search', input, gcTime: 0}),
    {
      initialProps: 'a',
      wrapper: (props) => <QueryClientProvider client={client} {...props} />,
    },
  );

  rerender('ab');
  rerender('abc');
  resolveFirstCall('first result');

  await waitFor(() => expect(result.current.data).toBe('latest result'));
  expect(callFunction.mock.calls.map(([, , input]) => input)).toEqual([
    'a',
    'abc',
  ]);
});
