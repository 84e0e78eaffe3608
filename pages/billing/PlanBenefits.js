import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {AppIcon} from '../../components/media/AppIcon';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';

const BENEFIT_ICONS = {
  groups: 'account-group-outline',
  members: 'account-multiple-plus-outline',
  assistant: 'creation-outline',
  cohosts: 'hand-heart-outline',
};

/** Renders what the paid `plan` includes, given its `limits`. */
export function PlanBenefits({plan, limits, isCurrent}) {
  return (
    <Card tone="hero" style={styles.card}>
      <View>
        <AppText variant="overline" color="heroAccent">
          {translate(
            isCurrent
              ? 'billing.benefits.included'
              : 'billing.benefits.offered',
          )}
        </AppText>
        <AppText variant="display" color="onHero" role="heading" aria-level={2}>
          {translate(`groups.upgrade.${plan}.name`)}
        </AppText>
      </View>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <Row key={benefit}>
          <AppIcon name={icon} size={20} color="heroAccent" />
          <AppText variant="bodySmall" color="onHero" style={styles.fill}>
            {translate(`billing.benefits.${benefit}`, limits)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  fill: {flex: 1},
});
