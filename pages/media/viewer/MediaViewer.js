import {useRef, useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {MediaOverlay} from '../MediaOverlay';
import {ViewerPage} from './ViewerPage';

/** Shows photos and videos on the full screen, one per swipe. */
export function MediaViewer({attachments, initialIndex, onClose}) {
  const {width} = useWindowDimensions();
  const listRef = useRef(null);
  const [height, setHeight] = useState(0);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const hasPages = attachments.length > 1;

  function showPage(index) {
    setIsZoomed(false);
    listRef.current.scrollToIndex({index, animated: false});
  }

  return (
    <MediaOverlay
      label={translate('media.viewer.title')}
      header={
        hasPages && (
          <AppText variant="title" aria-live="polite">
            {translate('media.viewer.position', {
              number: activeIndex + 1,
              total: attachments.length,
            })}
          </AppText>
        )
      }
      onClose={onClose}
      testID="mediaViewer">
      <FlatList
        ref={listRef}
        data={attachments}
        horizontal
        pagingEnabled
        // A keyboard can scroll only a list that takes focus.
        tabIndex={0}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
        onScroll={({nativeEvent}) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({item, index}) => (
          <ViewerPage
            attachment={item}
            size={{width, height}}
            isActive={index === activeIndex}
            isZoomed={isZoomed && index === activeIndex}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      {hasPages && (
        <Row justify="center" gap={SPACING.xxxl} style={styles.pager}>
          <IconButton
            icon="chevron-left"
            variant="tonal"
            label={translate('media.viewer.previous')}
            isDisabled={activeIndex <= 0}
            onPress={() => showPage(activeIndex - 1)}
          />
          <IconButton
            icon="chevron-right"
            variant="tonal"
            label={translate('common.next')}
            isDisabled={activeIndex >= attachments.length - 1}
            onPress={() => showPage(activeIndex + 1)}
          />
        </Row>
      )}
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({
  pager: {padding: SPACING.sm},
});
