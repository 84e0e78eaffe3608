import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {ListRow} from '../../../components/lists/ListRow';
import {OpenVersePreviewContext} from '../../../components/text/VersePreviewContext';
import {getSiteName} from '../../../logic/feed/links';
import {formatReference} from '../../../logic/scripture/osis';
import {DISCIPLINE_ICONS} from '../../../styles/disciplineIcons';
import {RADIUS} from '../../../styles/metrics';
import {useOpenWebsite} from '../../library/item/useOpenWebsite';

/** Renders the rows that open a resource's website and passage. */
export function ResourceLinks({resource: {url, osis}}) {
  const {colors} = useTheme();
  const openWebsite = useOpenWebsite();
  const openVersePreview = useContext(OpenVersePreviewContext);
  const links = [
    {
      icon: 'link-variant',
      title: getSiteName(url),
      onPress: () => openWebsite(url),
    },
    {
      icon: DISCIPLINE_ICONS.bible,
      title: formatReference(osis),
      onPress: () => openVersePreview({osis}),
    },
  ];

  return links
    .filter(({title}) => title)
    .map((link) => (
      <View
        key={link.icon}
        style={[
          styles.link,
          {
            backgroundColor: colors.surfaceVariant,
            borderColor: colors.outlineVariant,
          },
        ]}>
        <ListRow role="link" {...link} />
      </View>
    ));
}

const styles = StyleSheet.create({
  link: {borderRadius: RADIUS.tile, borderWidth: 1},
});
