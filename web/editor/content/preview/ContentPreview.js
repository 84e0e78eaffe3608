import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDebounce} from 'use-debounce';

import {Row} from '../../../../components/layout/Row';
import {AppIcon} from '../../../../components/media/AppIcon';
import {AppText} from '../../../../components/text/AppText';
import {translate} from '../../../../logic/localization/translate';
import {LibraryItemContent} from '../../../../pages/library/item/LibraryItemContent';
import {RADIUS, SPACING} from '../../../../styles/metrics';
import {formatContentTitle} from '../contentItems';
import {MemberContent} from './MemberContent';

const PHONE_WIDTH = 375;
const FRAME_WIDTH = 6;
// An article's frame reloads on each change.
const DEBOUNCE_MS = 300;

/** Renders `fields` with the member's own components, at a phone's width. */
export function ContentPreview({item: {collection, id}, fields}) {
  const {colors} = useTheme();
  const [deferredFields] = useDebounce(fields, DEBOUNCE_MS);
  const label = translate('editor.preview.title');

  return (
    <View
      role="region"
      aria-label={label}
      style={[styles.frame, {borderColor: colors.heroSurface}]}>
      <Row
        gap={SPACING.xs}
        justify="center"
        style={[styles.caption, {backgroundColor: colors.heroSurface}]}>
        <AppIcon name="cellphone" size={16} color="heroAccent" />
        <AppText variant="overline" color="onHero">
          {label}
        </AppText>
      </Row>
      {collection === 'libraryItems' ? (
        <View style={styles.libraryItem}>
          <LibraryItemContent
            item={{
              ...deferredFields,
              id,
              title: formatContentTitle(deferredFields),
              url: deferredFields.url.trim(),
            }}
          />
        </View>
      ) : (
        <ScrollView tabIndex={0}>
          {/* The components' buttons open routes that the editor does not have. */}
          <View inert style={styles.content}>
            <MemberContent
              collection={collection}
              id={id}
              fields={deferredFields}
            />
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: PHONE_WIDTH + 2 * FRAME_WIDTH,
    maxWidth: '100%',
    borderWidth: FRAME_WIDTH,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  caption: {margin: -1, paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
  content: {gap: SPACING.md, padding: SPACING.lg},
  libraryItem: {flex: 1, paddingTop: SPACING.lg},
});
