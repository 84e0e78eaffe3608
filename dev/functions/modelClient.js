export const FAKE_PROVIDER_NAME = 'the development stand-in';

const DEFAULT_REFERENCE = 'John 15:5';

/** Returns a model client whose fixed reply cites the passages that the prompt supplies. */
export function createFakeModelClient() {
  return {
    providerName: FAKE_PROVIDER_NAME,
    async completeChat(messages) {
      const references = [
        ...messages.at(-1).content.matchAll(/<passage>\n(.+)/g),
      ]
        .map(([, label]) => label)
        .join(' and ');
      return [
        `This reply comes from a stand-in, not a model. A real one would answer from a passage such as ${references || DEFAULT_REFERENCE}.`,
        'Set MODEL_BASE_URL to get real replies.',
      ].join('\n\n');
    },
  };
}
