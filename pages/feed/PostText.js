import {LinkedParagraphs} from '../../components/text/LinkedParagraphs';
import {findUrls} from '../../logic/feed/links';
import {useOpenWebsite} from '../library/item/useOpenWebsite';

/** Renders a member's `text`, in which web addresses and Bible references are links. */
export function PostText({text}) {
  const openWebsite = useOpenWebsite();

  function findLinks(paragraph) {
    return findUrls(paragraph).map(({url, ...span}) => ({
      ...span,
      onPress: () => openWebsite(url),
    }));
  }

  return (
    <LinkedParagraphs selectable findLinks={findLinks}>
      {text}
    </LinkedParagraphs>
  );
}
