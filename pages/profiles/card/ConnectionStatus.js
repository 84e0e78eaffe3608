import {StyleSheet} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {describeConnection} from '../../../logic/friends/connections';
import {translate} from '../../../logic/localization/translate';
import {BAR_FONT_SCALE} from '../../../styles/metrics';
import {KIND_ICONS} from '../../friends/kindIcons';

export function ConnectionStatus({connection, isBlocked}) {
  if (!connection && !isBlocked) {
    return null;
  }
  const color = isBlocked ? 'onSurfaceVariant' : 'primary';

  return (
    <Row gap={6} style={styles.row}>
      <AppIcon
        name={isBlocked ? 'cancel' : KIND_ICONS[connection.kind]}
        size={20}
        color={color}
      />
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={BAR_FONT_SCALE}
        style={styles.text}
        testID="profile.status">
        {isBlocked
          ? translate('friends.blocked.status')
          : describeConnection(connection)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {maxWidth: '100%'},
  text: {flexShrink: 1},
});
