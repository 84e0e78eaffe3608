import {usePassage} from '../../../data/bible';
import {useToday} from '../../../data/localTime';
import {useRecord} from '../../../data/sync/storeHooks';
import {buildNewEntry} from '../../../logic/journal/entries';
import {createPassageBlocks} from '../../../logic/journal/insertion';
import {getPrompt} from '../../../logic/journal/prompts';
import {serializeBlocks} from '../../../logic/journal/richText';
import {useServices} from '../../../services/ServicesContext';

/** Returns an unsaved entry, or undefined while its passage or devotional is being read. */
export function useNewEntry({id, osis = '', devotionalId, promptId}) {
  const {clock} = useServices();
  const today = useToday();
  const passage = usePassage(osis);
  const {data: devotional, isLoading} = useRecord('devotionals', devotionalId);

  if (isLoading || passage.status === 'loading') {
    return undefined;
  }
  const fields = buildNewEntry({
    date: today,
    createdAt: clock.getNow(),
    html: passage.label ? serializeBlocks(createPassageBlocks(passage)) : '',
    prompt: devotional ? {text: devotional.reflection} : getPrompt(promptId),
  });
  return {id, ...fields};
}
