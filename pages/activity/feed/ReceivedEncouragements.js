import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {PagedListCard} from '../../../components/lists/PagedListCard';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {MemberRow} from '../../profiles/MemberRow';

/** Renders the count of the encouragements on the member's own `item`, which expands to their senders. */
export function ReceivedEncouragements({
  item: {encouragerIds = [], phrasesByUserId},
  style,
}) {
  const [isExpanded, setIsExpanded] = useState(false);

  if (encouragerIds.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        icon="heart"
        label={translate('activity.encouragement.count', {
          count: encouragerIds.length,
        })}
        variant="tonal"
        isCompact
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={style}
      />
      {isExpanded && (
        <PagedListCard
          items={encouragerIds}
          style={styles.senders}
          renderItem={(userId) => (
            <MemberRow
              key={userId}
              userId={userId}
              titleVariant="bodyMedium"
              subtitle={translate(
                `activity.encouragement.phrases.${phrasesByUserId[userId]}`,
              )}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The rows span the surrounding card instead of forming a second one.
  senders: {
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.sm,
    boxShadow: 'none',
  },
});
