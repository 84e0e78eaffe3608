import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {translate} from '../../logic/localization/translate';

function joinParagraphs(first, second) {
  return `${first.trim()}\n\n${second.trim()}`.trim();
}

/**
 * Opens the assistant from the prayer form of `control`. A reply comes back as
 * the route param `addedDetails`, and is appended to the form's details.
 */
export function PrayerHelpButton({control}) {
  const navigation = useNavigation();
  const addedDetails = useRoute().params?.addedDetails;
  const title = useWatch({control, name: 'title'});
  const {field: details} = useController({control, name: 'details'});

  const appendDetails = useEffectEvent(() => {
    details.onChange(joinParagraphs(details.value, addedDetails));
    navigation.setParams({addedDetails: undefined});
  });

  useEffect(() => {
    if (addedDetails) {
      appendDetails();
    }
  }, [addedDetails]);

  return (
    <Button
      variant="tonal"
      isCompact
      icon="creation-outline"
      label={translate('assistant.openFromPrayer')}
      onPress={() =>
        navigation.navigate('Assistant', {
          prayerText: joinParagraphs(title, details.value),
        })
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-start'}});
