import {redactUncaughtErrors} from '../../../services/native/uncaughtErrors';

const FRAME = '    at saveHabit (address at index.android.bundle:1:5120)';
const originalHandler = ErrorUtils.getGlobalHandler();

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test('the previous handler receives a fatal error without its message', () => {
  const previousHandler = jest.fn();
  ErrorUtils.setGlobalHandler(previousHandler);
  const error = new RangeError('Pray for Ana');
  error.stack = `RangeError: Pray for Ana\n${FRAME}`;

  redactUncaughtErrors();
  ErrorUtils.getGlobalHandler()(error, true);

  const [{message, stack}, isFatal] = previousHandler.mock.lastCall;
  expect({message, stack, isFatal}).toEqual({
    message: '',
    stack: `RangeError: \n${FRAME}`,
    isFatal: true,
  });
});
