import {listHelplines} from '../../../logic/assistant/helplines';
import {useServices} from '../../../services/ServicesContext';

export function useHelplines(topics) {
  const {locale} = useServices();
  return listHelplines({topics, languageTag: locale.getLanguageTag()});
}
