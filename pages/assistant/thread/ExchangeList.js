import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {VirtualList} from '../../../components/lists/VirtualList';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {Exchange} from './Exchange';

/**
 * Scrolls the newest question to the top, so that its reply is read from the
 * start. For that, the last item is at least as tall as the list.
 */
export function ExchangeList({exchanges, isLoadingOlder, onLoadOlder}) {
  const listRef = useRef(null);
  const [listHeight, setListHeight] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const lastIndex = exchanges.length - 1;
  const lastRequestId = exchanges[lastIndex].requestId;
  const hasLastReply = Boolean(exchanges[lastIndex].replyText);
  const canScroll = isLoaded && listHeight > 0;

  const scrollToLast = useEffectEvent(() => {
    listRef.current.scrollToIndex({index: lastIndex});
  });

  // It scrolls again on the reply, since earlier rows grow as their verses load.
  useEffect(() => {
    if (canScroll) {
      scrollToLast();
    }
  }, [canScroll, lastRequestId, hasLastReply]);

  return (
    <View
      style={styles.fill}
      onLayout={({nativeEvent}) =>
        setListHeight(nativeEvent.layout.height || listHeight)
      }>
      <VirtualList
        ref={listRef}
        data={exchanges}
        keyExtractor={({requestId}) => requestId}
        renderItem={({item: {requestId, entryId, text, replyText}, index}) => (
          <View style={index === lastIndex && {minHeight: listHeight}}>
            <Exchange
              requestId={requestId}
              entryId={entryId}
              text={text}
              replyText={replyText}
            />
          </View>
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          onLoadOlder && (
            <Button
              variant="text"
              isCompact
              label={translate('assistant.loadOlder')}
              isLoading={isLoadingOlder}
              onPress={onLoadOlder}
            />
          )
        }
        initialScrollIndex={lastIndex}
        maintainVisibleContentPosition={{disabled: false}}
        onLoad={() => setIsLoaded(true)}
        contentContainerStyle={styles.content}
        testID="assistant.list"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {paddingHorizontal: SPACING.lg},
});
