import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Row} from '../../../components/layout/Row';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {SPACING} from '../../../styles/metrics';

export function BillingLinks({checkout}) {
  const navigation = useNavigation();
  const {billing} = useServices();
  const linkProps = {variant: 'text', isCompact: true, style: styles.link};

  return (
    <Row gap={0} justify="center" isWrapping style={styles.links}>
      {billing.store && (
        <Button
          {...linkProps}
          label={translate('billing.host.restore')}
          isLoading={checkout.isRestoring}
          isDisabled={checkout.isPurchasing}
          onPress={checkout.startRestore}
        />
      )}
      <Button
        {...linkProps}
        label={translate('billing.host.terms')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Button
        {...linkProps}
        label={translate('billing.host.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: {marginVertical: -SPACING.sm},
  link: {paddingHorizontal: SPACING.sm},
});
