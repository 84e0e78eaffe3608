import {App} from '../../App';
import {addTranslations} from '../../logic/localization/translate';
import {EditorNavigation} from './EditorNavigation';
import editor from './translations/en.json';

addTranslations({en: {editor}});

export function EditorApp({services}) {
  return <App services={services} Navigation={EditorNavigation} />;
}
