import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {getDayOfMonth} from '../../../logic/calendar/dates';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {useOpenItem} from '../content/useOpenItem';

const APPEARANCES = {
  published: {
    icon: 'check',
    background: 'primaryContainer',
    content: 'onPrimaryContainer',
  },
  draft: {
    icon: 'pencil-outline',
    background: 'accentContainer',
    content: 'accent',
  },
  rotation: {
    icon: 'autorenew',
    background: 'surfaceVariant',
    content: 'onSurfaceVariant',
  },
  empty: {
    icon: 'plus',
    background: 'surfaceVariant',
    content: 'onSurfaceVariant',
  },
};

/** Opens the devotional of `date`, or starts one for a day that has not passed. */
export function CalendarDay({
  date,
  today,
  entry: {kind, title, itemId},
  isRow = false,
}) {
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const openItem = useOpenItem('devotionals');
  const {icon, background, content} = APPEARANCES[kind];
  const kindLabel = translate(`editor.calendar.kinds.${kind}`);
  const dayNumber = (
    <AppText variant="label" color={content} style={styles.number}>
      {isRow ? formatDate(date, 'full') : getDayOfMonth(date)}
    </AppText>
  );

  if (date < today && !itemId) {
    return (
      <View
        style={[
          styles.day,
          !isRow && styles.cell,
          {borderColor: colors.surfaceVariant},
        ]}>
        {dayNumber}
      </View>
    );
  }
  return (
    <AppPressable
      aria-label={translate('editor.calendar.day', {
        date: formatDate(date),
        kind: kindLabel,
        title,
      })}
      aria-current={date === today ? 'date' : undefined}
      onPress={() => openItem(itemId ? {itemId} : {date})}
      style={[
        styles.day,
        !isRow && styles.cell,
        {
          backgroundColor: colors[background],
          borderColor: colors[date === today ? 'primary' : background],
        },
      ]}>
      <Row isWrapping gap={2}>
        {dayNumber}
        <AppIcon name={icon} size={14} color={content} />
        {kind !== 'rotation' && (
          <AppText variant="badge" color={content} numberOfLines={1}>
            {kindLabel}
          </AppText>
        )}
      </Row>
      <AppText
        variant={itemId ? 'noteStrong' : 'caption'}
        color={content}
        numberOfLines={2}>
        {title}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
  },
  cell: {minHeight: 94},
  number: {flexGrow: 1},
});
