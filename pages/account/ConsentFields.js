import {useNavigation} from '@react-navigation/native';
import {Controller} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {CheckboxField} from '../../components/inputs/CheckboxField';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {DEFAULT_CONSENT_VALUES} from '../../logic/account/consent';
import {translateFieldError} from '../../logic/forms/translateFieldError';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';

/** Renders the check boxes of `consentSchema`, with links to the documents that they accept. */
export function ConsentFields({control}) {
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      {Object.keys(DEFAULT_CONSENT_VALUES).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({field, fieldState}) => (
            <CheckboxField
              label={translate(`account.consent.${name}`)}
              isChecked={field.value}
              onChange={field.onChange}
              error={translateFieldError(fieldState)}
              testID={`consent.${name}`}
            />
          )}
        />
      ))}
      <Row gap={0} justify="center" isWrapping>
        <Button
          label={translate('legal.terms.title')}
          variant="text"
          role="link"
          isCompact
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          label={translate('legal.privacy.title')}
          variant="text"
          role="link"
          isCompact
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
