import {useContext, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {EnrichedText} from 'react-native-enriched-html';

import {Chip} from '../../../components/buttons/Chip';
import {Row} from '../../../components/layout/Row';
import {useVisibleReferences} from '../../../components/text/useVisibleReferences';
import {OpenVersePreviewContext} from '../../../components/text/VersePreviewContext';
import {createEditorHtml} from '../../../logic/journal/editorHtml';
import {getPlainText} from '../../../logic/journal/richText';
import {formatReference} from '../../../logic/scripture/osis';
import {SPACING} from '../../../styles/metrics';
import {useRichTextStyles} from '../useRichTextStyles';

/** Renders `bodyHtml`, followed by a chip for each passage that it cites. */
export function RevisionText({bodyHtml}) {
  const openVersePreview = useContext(OpenVersePreviewContext);
  const richTextStyles = useRichTextStyles();
  const textRef = useRef(null);
  const text = useMemo(() => getPlainText(bodyHtml), [bodyHtml]);
  const references = useVisibleReferences({textRef, text});
  const passages = [...new Set(references.map(({osis}) => osis))];

  return (
    <>
      <View ref={textRef}>
        <EnrichedText selectable {...richTextStyles}>
          {createEditorHtml(bodyHtml)}
        </EnrichedText>
      </View>
      {passages.length > 0 && (
        <Row gap={SPACING.sm} isWrapping>
          {passages.map((osis) => (
            <Chip
              key={osis}
              icon="book-open-page-variant-outline"
              label={formatReference(osis)}
              tone="inset"
              onPress={() => openVersePreview({osis, isInSheet: false})}
            />
          ))}
        </Row>
      )}
    </>
  );
}
