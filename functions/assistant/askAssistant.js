import {createRefusal} from '../callable/refusal.js';
import {cleanReply} from './cleanReply.js';
import {hasConsent} from './consent.js';
import {getAssistantStatus} from './getAssistantStatus.js';
import {getReplyReference, readHistory, writeExchange} from './messages.js';
import {buildPrompt} from './prompt.js';
import {releaseReservation, reserveRequest, writeCharge} from './usage.js';

async function requireConsentingUser({firestore, modelClient, userId}) {
  if (!modelClient) {
    throw createRefusal({
      reason: 'not-configured',
      message: 'MODEL_BASE_URL is not set',
    });
  }
  const user = (await firestore.doc(`users/${userId}`).get()).data();
  if (!hasConsent(user, modelClient.providerName)) {
    throw createRefusal({
      reason: 'consent-required',
      message: `assistantConsent does not name providerName ${modelClient.providerName}`,
    });
  }
  return user;
}

async function generateReply({firestore, modelClient, userId, input}) {
  const history = await readHistory({firestore, userId});
  const content = await modelClient.completeChat(buildPrompt({input, history}));
  const text = cleanReply(content);
  if (!text) {
    throw createRefusal({
      code: 'unavailable',
      reason: 'model-failed',
      message: 'the completion has no reply text',
    });
  }
  return text;
}

/** Stores the reply and charges for it in one batch, so that neither happens alone. */
async function answerReservedRequest(request) {
  try {
    const replyText = await generateReply(request);
    const batch = request.firestore.batch();
    writeExchange(batch, {...request, replyText});
    writeCharge(batch, request);
    await batch.commit();
    return replyText;
  } catch (error) {
    await releaseReservation(request);
    throw error;
  }
}

/** Resolves `{text, status}`. A repeated `input.requestId` gets its stored reply at no cost. */
export async function askAssistant(context) {
  const request = {...context, requestId: context.input.requestId};
  const user = await requireConsentingUser(request);
  const isReserved = await reserveRequest({...request, user});
  const text = isReserved
    ? await answerReservedRequest(request)
    : (await getReplyReference(request).get()).get('text');
  return {text, status: await getAssistantStatus(request)};
}
