import * as logger from 'firebase-functions/logger';
import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {assistantRequestSchema} from '../domain/assistant.js';
import {askAssistant} from './askAssistant.js';
import {setAssistantConsent} from './consent.js';
import {getAssistantStatus} from './getAssistantStatus.js';
import {clearAssistantHistory} from './messages.js';

/** `onCall` logs no refusal, but the operator must see those that the model causes. */
function logModelFailure(error) {
  if (error.code === 'unavailable') {
    logger.warn(error.message);
  }
  throw error;
}

export function createAssistantFunctions({
  firestore,
  modelClient,
  modelSecrets = [],
}) {
  const dependencies = {firestore, modelClient};
  return {
    askAssistant: createCallable({
      schema: assistantRequestSchema,
      handler: (context) => askAssistant(context).catch(logModelFailure),
      dependencies,
      secrets: modelSecrets,
      timeoutSeconds: 60,
    }),
    getAssistantStatus: createCallable({
      schema: z.object({}),
      handler: getAssistantStatus,
      dependencies,
    }),
    setAssistantConsent: createCallable({
      schema: z.object({providerName: z.string().min(1).max(256).nullable()}),
      handler: setAssistantConsent,
      dependencies,
    }),
    clearAssistantHistory: createCallable({
      schema: z.object({}),
      handler: clearAssistantHistory,
      dependencies,
    }),
  };
}
