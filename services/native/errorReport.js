const IDENTIFIER_PATTERN = /^[\w./-]{1,64}$/;

// A Hermes frame: "    at saveHabit (address at /path/main.jsbundle:1:5120)".
const FRAME_PATTERN = /^ +at (.+?) \((?:address at )?(.+):(\d+):(\d+)\)$/;

function readIdentifier(value, fallback) {
  const text = String(value ?? '');
  return IDENTIFIER_PATTERN.test(text) ? text : fallback;
}

function parseStackFrames({message, stack = ''}) {
  // stack starts with message, and a line of message can match FRAME_PATTERN.
  const messageLineCount = message.split('\n').length;
  return stack
    .split('\n')
    .slice(messageLineCount)
    .map((line) => FRAME_PATTERN.exec(line))
    .filter(Boolean)
    .map(([, functionName, filePath, lineNumber, columnNumber]) => ({
      functionName,
      fileName: filePath.split('/').pop(),
      lineNumber: Number(lineNumber),
      columnNumber: Number(columnNumber),
    }));
}

/**
 * Returns the name, code and stack frames of `error`. Its message is omitted,
 * as is a thrown value that is not an Error, because either can contain user text.
 */
export function createErrorReport(error) {
  if (!(error instanceof Error)) {
    return {name: 'NonErrorValue', code: '', frames: []};
  }
  return {
    name: readIdentifier(error.name, 'Error'),
    code: readIdentifier(error.code, ''),
    frames: parseStackFrames(error),
  };
}
