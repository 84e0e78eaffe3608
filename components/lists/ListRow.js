import {StyleSheet, View} from 'react-native';
import {BAR_FONT_SCALE, CONTROL_HEIGHT, SPACING} from '../../styles/metrics';
import {AppPressable} from '../buttons/AppPressable';
import {Row} from '../layout/Row';
import {AppIcon} from '../media/AppIcon';
import {AppText} from '../text/AppText';
import {LinkedText} from '../text/LinkedText';

/** Renders a list row whose `trailing` control is a sibling of its pressable area. */
export function ListRow({
  icon,
  leading,
  title,
  titleVariant = leading ? 'title' : 'bodyMedium',
  maxTitleLineCount,
  hasLinkedTitle = false,
  subtitle,
  subtitleColor,
  value,
  trailing,
  hasChevron = !trailing,
  indicator,
  isDestructive = false,
  children,
  ...contentProps
}) {
  const isPressable = Boolean(contentProps.onPress);
  const Content = isPressable ? AppPressable : View;
  const titleProps = {
    variant: titleVariant,
    numberOfLines: maxTitleLineCount,
    color: isDestructive ? 'error' : 'onSurface',
  };

  return (
    <Row gap={0} isWrapping>
      <Content
        {...contentProps}
        style={[
          styles.content,
          leading && styles.withLeading,
          trailing && styles.beforeTrailing,
        ]}>
        {leading}
        {icon && (
          <AppIcon name={icon} color={isDestructive ? 'error' : 'primary'} />
        )}
        <View style={styles.titles}>
          {hasLinkedTitle ? (
            <LinkedText {...titleProps} isInButton={isPressable}>
              {title}
            </LinkedText>
          ) : (
            <AppText {...titleProps}>{title}</AppText>
          )}
          {Boolean(subtitle) && (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {value !== undefined && (
          <AppText
            variant="caption"
            align="right"
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            style={styles.value}>
            {value}
          </AppText>
        )}
        {indicator}
        {isPressable && hasChevron && (
          <AppIcon name="chevron-right" size={22} color="outline" />
        )}
      </Content>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A trailing control that would take more than the rest moves below.
  content: {
    flexGrow: 1,
    flexBasis: '58%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  withLeading: {flexBasis: '64%'},
  beforeTrailing: {paddingRight: SPACING.sm},
  titles: {flex: 1},
  value: {maxWidth: '45%'},
  trailing: {marginLeft: 'auto', paddingRight: SPACING.sm},
});
