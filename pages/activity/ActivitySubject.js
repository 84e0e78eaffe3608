import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {ListRow} from '../../components/lists/ListRow';
import {IconTile} from '../../components/media/IconTile';
import {translate} from '../../logic/localization/translate';
import {RADIUS} from '../../styles/metrics';

/** Renders the milestone, answered prayer or habit that `activity` is about. A post has none. */
export function ActivitySubject({activity, onPress}) {
  const {colors} = useTheme();
  const {kind, title, discipline, dayCount} = activity;
  const isAnswer = kind === 'answer';

  if (kind === 'post') {
    return null;
  }
  return (
    <View
      style={[
        styles.subject,
        {
          backgroundColor: isAnswer
            ? colors.accentContainer
            : colors.background,
        },
      ]}>
      <ListRow
        leading={
          isAnswer ? (
            <IconTile icon="white-balance-sunny" color="accent" />
          ) : (
            <IconTile discipline={discipline} />
          )
        }
        title={title}
        subtitle={translate(`activity.kinds.${kind}`, {count: dayCount})}
        subtitleColor={isAnswer ? 'accent' : undefined}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  subject: {borderRadius: RADIUS.card},
});
