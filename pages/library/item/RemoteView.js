import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Notice} from '../../../components/states/Notice';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {useIsOnline} from '../../../services/useIsOnline';
import {SPACING} from '../../../styles/metrics';

/** Renders a web view whose `source` needs the network, or the reason that it cannot load. */
export function RemoteView({source, title, style}) {
  const {WebView} = useServices();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  // A brief disconnection must not discard the playback or scroll position.
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
  if (isOnline && !hasBeenOnline) {
    setHasBeenOnline(true);
  }

  if (hasBeenOnline && !hasFailed) {
    return (
      <View style={style}>
        <WebView
          source={source}
          title={title}
          onError={() => setHasFailed(true)}
        />
      </View>
    );
  }
  return isOnline ? (
    <Notice
      tone="error"
      message={translate('library.item.loadFailed')}
      actionLabel={translate('common.tryAgain')}
      onAction={() => setHasFailed(false)}
      style={styles.notice}
    />
  ) : (
    <Notice
      tone="info"
      icon="cloud-off-outline"
      title={translate('common.offlineBannerTitle')}
      message={translate('library.item.offline')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SPACING.lg},
});
