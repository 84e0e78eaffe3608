import {useContext, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useTheme} from 'react-native-paper';

import {TextSkeleton} from '../../../components/states/TextSkeleton';
import {OpenVersePreviewContext} from '../../../components/text/VersePreviewContext';
import {createArticleHtml} from '../../../logic/library/articleHtml';
import {CONTENT_POLICY_TAG} from '../../../logic/library/contentPolicy';
import {escapeHtml} from '../../../logic/html/escape';
import {formatItemOverline} from '../../../logic/library/items';
import {
  findReferenceLinks,
  parseReferenceLink,
} from '../../../logic/library/referenceLinks';
import {useServices} from '../../../services/ServicesContext';
import {createArticleCss} from '../../../styles/articleCss';
import {useFontCss} from './useFontCss';
import {useOpenWebsite} from './useOpenWebsite';

/** Renders the title, summary and body of `item` as themed HTML. */
export function Article({item}) {
  const {WebView} = useServices();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const fontCss = useFontCss();
  const openWebsite = useOpenWebsite();
  const openVersePreview = useContext(OpenVersePreviewContext);
  const {title, discipline, summary, body} = item;
  const bodyHtml = useMemo(() => createArticleHtml(body ?? ''), [body]);

  function openLink(href) {
    const osis = parseReferenceLink(href);
    if (osis) {
      openVersePreview({osis});
    } else {
      openWebsite(href);
    }
  }

  if (fontCss === undefined) {
    return <TextSkeleton />;
  }
  const html = `
    ${CONTENT_POLICY_TAG}
    <style>${fontCss}${createArticleCss({colors, discipline, fontScale})}</style>
    <header>
      <small>${formatItemOverline(item)}</small>
      <h1>${escapeHtml(title)}</h1>
      <p>${escapeHtml(summary)}</p>
    </header>
    <main>${bodyHtml}</main>`;

  return (
    <WebView
      source={{html}}
      title={title}
      findLinks={findReferenceLinks}
      onOpenLink={openLink}
    />
  );
}
