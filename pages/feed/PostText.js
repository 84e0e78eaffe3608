import {LinkedParagraphs} from '../../components/text/LinkedParagraphs';
import {findUrls} from '../../logic/feed/links';
import {useOpenWebsite} from '../library/item/useOpenWebsite';

/** Renders a member's `text`, in which web addresses and Bible references are links. Other props are those of `LinkedText`. */
export function PostText({text, ...textProps}) {
  const openWebsite = useOpenWebsite();

  function findLinks(paragraph) {
    return findUrls(paragraph).map(({url, ...span}) => ({
      ...span,
      onPress: () => openWebsite(url),
    }));
  }

  return (
    <LinkedParagraphs selectable findLinks={findLinks} {...textProps}>
      {text}
    </LinkedParagraphs>
  );
}
