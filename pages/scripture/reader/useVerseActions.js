import {useNavigation} from '@react-navigation/native';

import {useCopyMessage} from '../../../components/useCopyMessage';
import {useShareMessage} from '../../../components/useShareMessage';
import {usePassage} from '../../../data/bible';
import {translate} from '../../../logic/localization/translate';
import {useOpenInBibleApp} from '../useOpenInBibleApp';

/** Returns the selection bar's actions for `osis`. `name` is a key under `scripture.selection`. */
export function useVerseActions(osis) {
  const navigation = useNavigation();
  const copyMessage = useCopyMessage();
  const openInBibleApp = useOpenInBibleApp();
  const shareMessage = useShareMessage();
  const {text, label, translation} = usePassage(osis);
  const quotation = translate('scripture.selection.quotation', {
    text,
    label,
    translation: translate(
      `scripture.bibleTranslation.${translation}.abbreviation`,
    ),
  });
  const content = {
    message: quotation,
    copiedMessage: translate('scripture.selection.copied', {label}),
  };

  return [
    {
      name: 'journal',
      icon: 'feather',
      onPress: () => navigation.push('JournalEditor', {osis}),
    },
    {
      name: 'pray',
      icon: 'hands-pray',
      onPress: () => navigation.push('PrayerEditor', {osis}),
    },
    {
      name: 'ask',
      icon: 'creation-outline',
      onPress: () => navigation.push('Assistant', {osis}),
    },
    {name: 'copy', icon: 'content-copy', onPress: () => copyMessage(content)},
    {
      name: 'share',
      icon: 'share-variant-outline',
      onPress: () => shareMessage(content),
    },
    {
      name: 'bibleApp',
      icon: 'open-in-new',
      onPress: () => openInBibleApp(osis),
    },
  ];
}
