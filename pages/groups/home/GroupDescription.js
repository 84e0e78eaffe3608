import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {TOUCH_TARGET} from '../../../styles/metrics';
import {PostText} from '../../feed/PostText';

const MAX_SHORT_LENGTH = 100;
const TEXT_PROPS = {variant: 'bodySmall', color: 'onSurfaceVariant'};

/** Shows two lines of a long `description` until it is pressed, so that the tiles stay in view. */
export function GroupDescription({description}) {
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || description.length <= MAX_SHORT_LENGTH) {
    return <PostText text={description} {...TEXT_PROPS} />;
  }
  return (
    <AppPressable onPress={() => setIsExpanded(true)} style={styles.excerpt}>
      <AppText numberOfLines={2} {...TEXT_PROPS}>
        {description}
      </AppText>
      <AppText variant="label" color="primary">
        {translate('feed.readMore')}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  excerpt: {minHeight: TOUCH_TARGET, gap: 2},
});
