import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {LandscapeTile} from '../../../components/media/LandscapeTile';
import {AppText} from '../../../components/text/AppText';
import {MaxFontScaleContext} from '../../../components/text/MaxFontScaleContext';
import {useMyGroup} from '../../../data/groups';
import {describeGroup} from '../../../logic/groups/groupText';
import {translate} from '../../../logic/localization/translate';
import {BAR_FONT_SCALE} from '../../../styles/metrics';

/** A longer name would need three lines at the display size. */
const MAX_DISPLAY_NAME_LENGTH = 30;

export function GroupHeading({group, memberCount}) {
  const {data: parent} = useMyGroup(group.parentId);
  const nameProps =
    group.name.length > MAX_DISPLAY_NAME_LENGTH
      ? {variant: 'subheadline'}
      : {variant: 'display', style: styles.displayName};

  return (
    <MaxFontScaleContext value={BAR_FONT_SCALE}>
      <Row style={styles.heading}>
        <LandscapeTile seed={group.id} />
        <View style={styles.titles}>
          {parent && (
            <AppText variant="captionStrong" color="primary" numberOfLines={1}>
              {translate('groups.subgroups.parent', {name: parent.name})}
            </AppText>
          )}
          <AppText role="heading" {...nameProps}>
            {group.name}
          </AppText>
          <AppText variant="caption" testID="groupHome.caption">
            {describeGroup({...group, memberCount})}
          </AppText>
        </View>
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'flex-start'},
  titles: {flex: 1, alignSelf: 'center', gap: 2},
  displayName: {fontSize: 26, lineHeight: 32},
});
