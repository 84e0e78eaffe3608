import {StyleSheet} from 'react-native';

import {AppText} from '../../components/text/AppText';
import {LinkedText} from '../../components/text/LinkedText';
import {findUrls} from '../../logic/feed/links';
import {splitAtSpans} from '../../logic/scripture/textSegments';
import {useOpenWebsite} from '../library/item/useOpenWebsite';

/** Renders a member's `text`, in which web addresses and Bible references are links. */
export function PostText({text}) {
  const openWebsite = useOpenWebsite();

  return (
    <AppText selectable>
      {splitAtSpans(text, findUrls(text)).map((segment, index) =>
        segment.span ? (
          <AppText
            key={index}
            role="link"
            color="primary"
            onPress={() => openWebsite(segment.span.url)}
            style={styles.link}>
            {segment.text}
          </AppText>
        ) : (
          <LinkedText key={index}>{segment.text}</LinkedText>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
