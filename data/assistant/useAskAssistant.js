import {
  MAX_ENTRY_LENGTH,
  MAX_PASSAGE_COUNT,
} from '@streamside/functions/domain/assistant';
import {truncateText} from '@streamside/functions/domain/truncateText';
import {useMutation, useQueryClient} from '@tanstack/react-query';

import {limitPassages} from '../../logic/assistant/question';
import {findCitations} from '../../logic/scripture/citations';
import {useServices} from '../../services/ServicesContext';
import {callFunction} from '../backend/callFunction';
import {useReadVerses} from '../bible';
import {STATUS_QUERY_KEY} from './status';

/** Returns a mutation whose variables are `{requestId, mode, text, entryId, entryText}`. */
export function useAskAssistant() {
  const {backend} = useServices();
  const queryClient = useQueryClient();
  const readVerses = useReadVerses();

  async function readPassage({osis, label}) {
    const verses = await readVerses(osis);
    return {
      label,
      text: verses.map(({verse, text}) => `${verse} ${text}`).join('\n'),
    };
  }

  async function sendQuestion({entryId, entryText, ...question}) {
    const citations = findCitations(question.text).slice(0, MAX_PASSAGE_COUNT);
    return callFunction(backend, 'askAssistant', {
      ...question,
      passages: limitPassages(await Promise.all(citations.map(readPassage))),
      ...(entryId && {
        entry: {id: entryId, text: truncateText(entryText, MAX_ENTRY_LENGTH)},
      }),
    });
  }

  return useMutation({
    mutationFn: sendQuestion,
    onSuccess: ({status}) => queryClient.setQueryData(STATUS_QUERY_KEY, status),
    onError() {
      queryClient.invalidateQueries({queryKey: STATUS_QUERY_KEY});
    },
  });
}
