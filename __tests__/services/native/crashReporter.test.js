import {CrashReports} from '../../../modules/crash-reports';
import {crashReporter} from '../../../services/native/crashReporter';

jest.mock('../../../modules/crash-reports', () => ({
  CrashReports: {recordError: jest.fn(), log: jest.fn()},
}));

const EXPECTED_FRAME = {
  functionName: 'saveHabit',
  fileName: 'main.jsbundle',
  lineNumber: 1,
  columnNumber: 5120,
};

function createHermesError({message = 'Pray for Ana', code}) {
  const stack = [
    `TypeError: ${message}`,
    '    at saveHabit (address at /Streamside.app/main.jsbundle:1:5120)',
    '    at forEach (native)',
  ].join('\n');
  return Object.assign(new TypeError(message), {code, stack});
}

function captureReport(error) {
  crashReporter.recordError(error);
  return CrashReports.recordError.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('recordError sends only the name, code and stack frames', () => {
  const error = createHermesError({code: 'auth/internal-error'});

  expect(captureReport(error)).toEqual({
    name: 'TypeError',
    code: 'auth/internal-error',
    frames: [EXPECTED_FRAME],
  });
});

test('recordError omits a message line that has the format of a frame', () => {
  const error = createHermesError({message: 'Read\n    at church (John:3:16)'});

  expect(captureReport(error).frames).toEqual([EXPECTED_FRAME]);
});

test('recordError omits a code that is not an identifier', () => {
  const error = createHermesError({code: 'Pray for Ana'});

  expect(captureReport(error).code).toBe('');
});

test.each(['Pray for Ana', {name: 'Ana'}, null])(
  'recordError omits the thrown value %j',
  (value) => {
    expect(captureReport(value)).toEqual({
      name: 'NonErrorValue',
      code: '',
      frames: [],
    });
  },
);

test('log sends the message', () => {
  crashReporter.log('sync started');

  expect(CrashReports.log).toHaveBeenCalledWith('sync started');
});

test.each(['recordError', 'log'])(
  '%s ignores a native failure',
  (methodName) => {
    CrashReports[methodName].mockImplementationOnce(() => {
      throw new Error('Native call failed');
    });

    expect(() => crashReporter[methodName]('value')).not.toThrow();
  },
);
