import {truncateText} from '../domain/truncateText.js';

// Fits in the details of a prayer request.
const MAX_REPLY_LENGTH = 4000;

/** Returns the model's `content` as plain text without its reasoning. */
export function cleanReply(content) {
  const text = content
    // A chat template can supply the opening tag, and the token limit can cut off the closing one.
    .replace(/^.*<\/think>/s, '')
    .replace(/<think>.*$/s, '')
    .replace(/^(?:#+|>) +/gm, '')
    .replace(/^ *[*-] +/gm, '• ')
    .replace(/(\*{1,3}|\b_{1,2})(\S.*?)\1/g, '$2');
  return truncateText(text.trim(), MAX_REPLY_LENGTH);
}
