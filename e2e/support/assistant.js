import {createAssistantMember} from '../../dev/seed/assistant.mjs';
import {tapButton} from './account';
import {signInAt} from './signIn';

export const ASK_URL_PATTERN = '**/askAssistant';

/** Signs a new member in and opens `path`. Other options are those of `createAssistantMember`. */
export async function openAssistant(
  page,
  {path = '/assistant', ...options} = {},
) {
  const member = await createAssistantMember(options);
  await signInAt(page, member, path);
  return member;
}

export function getQuestionInput(page) {
  return page.getByRole('textbox', {name: 'Your question'});
}

/** Taps `buttonName` and resolves the input that `askAssistant` receives. */
export async function submitQuestion(page, buttonName = 'Send') {
  const request = page.waitForRequest(ASK_URL_PATTERN);
  await tapButton(page, buttonName);
  return (await request).postDataJSON().data;
}

export async function sendQuestion(page, text) {
  await getQuestionInput(page).fill(text);
  return submitQuestion(page);
}

export function refuseNextQuestion(page, reason) {
  const error = {status: 'UNAVAILABLE', message: reason, details: {reason}};
  return page.route(
    ASK_URL_PATTERN,
    (route) => route.fulfill({status: 503, json: {error}}),
    {times: 1},
  );
}
