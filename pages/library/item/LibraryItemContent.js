import {StyleSheet} from 'react-native';

import {Notice} from '../../../components/states/Notice';
import {isHttpsUrl} from '../../../logic/library/addresses';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {Article} from './Article';
import {LibraryVideo} from './LibraryVideo';
import {RemoteView} from './RemoteView';

/** Renders an article's body, a video, or the web page of an article without a body. */
export function LibraryItemContent({item}) {
  if (item.type === 'article' && (item.body || !item.url)) {
    return <Article item={item} />;
  }
  if (!isHttpsUrl(item.url)) {
    return (
      <>
        <Notice
          icon="lock-alert-outline"
          message={translate('library.item.insecure')}
          style={styles.notice}
        />
        <Article item={item} />
      </>
    );
  }
  if (item.type === 'video') {
    return (
      <>
        <LibraryVideo item={item} />
        <Article item={item} />
      </>
    );
  }
  return (
    <RemoteView
      source={{uri: item.url}}
      title={item.title}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SPACING.lg},
  page: {flex: 1},
});
