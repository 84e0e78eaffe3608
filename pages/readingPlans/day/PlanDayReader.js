import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {useBibleTranslation} from '../../../data/bible';
import {translate} from '../../../logic/localization/translate';
import {listChapterPassages} from '../../../logic/readingPlans/passages';
import {formatReference} from '../../../logic/scripture/osis';
import {SPACING} from '../../../styles/metrics';
import {Reader} from '../../scripture/reader/Reader';
import {useToggleDay} from '../useToggleDay';

/** Steps the reader through the chapters of `day`; the last step marks it read. */
export function PlanDayReader({plan, days, day}) {
  const navigation = useNavigation();
  const toggleDay = useToggleDay({plan, days, offersUndo: true});
  const [index, setIndex] = useState(0);
  const passages = listChapterPassages(day.reading, useBibleTranslation());
  const osis = passages[index];

  // A second tap during the exit transition would otherwise leave the previous page too.
  function exitReader() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function getMainAction() {
    if (index < passages.length - 1) {
      const reading = formatReference(passages[index + 1]);
      return {
        label: translate('readingPlans.list.next', {reading}),
        variant: 'tonal',
        onPress: () => setIndex(index + 1),
      };
    }
    return day.readDate
      ? {label: translate('common.done'), onPress: exitReader}
      : {
          label: translate('readingPlans.day.markRead'),
          icon: 'check',
          onPress: () => toggleDay(day, exitReader),
        };
  }

  return (
    <Reader
      key={index}
      osis={osis}
      footer={
        <>
          <AppText
            variant="caption"
            align="center"
            aria-live="polite"
            testID="planDay.position">
            {translate('readingPlans.day.position', {
              number: day.number,
              reading: formatReference(osis),
              position: index + 1,
              count: passages.length,
            })}
          </AppText>
          <Row gap={SPACING.sm}>
            {index > 0 && (
              <IconButton
                icon="chevron-left"
                variant="tonal"
                label={translate('readingPlans.day.previous')}
                onPress={() => setIndex(index - 1)}
              />
            )}
            <View style={styles.mainAction}>
              <Button {...getMainAction()} testID="planDay.mainButton" />
            </View>
          </Row>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  mainAction: {flex: 1},
});
