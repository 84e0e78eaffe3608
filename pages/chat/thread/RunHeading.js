import {StyleSheet} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {SPACING} from '../../../styles/metrics';
import {MemberName} from '../../profiles/MemberName';
import {useMessageTimes} from '../useMessageTimes';

export function RunHeading({message, showsAuthor}) {
  const time = useMessageTimes().formatTime(message.createdAt);

  return (
    <Row gap={SPACING.xs} style={styles.heading}>
      {showsAuthor && (
        <MemberName
          userId={message.authorId}
          variant="caption"
          style={styles.name}
        />
      )}
      <AppText variant="caption" style={styles.time}>
        {showsAuthor ? `· ${time}` : time}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingTop: SPACING.sm,
    paddingBottom: 2,
  },
  // The touch target of a short name extends beyond it without moving the time.
  name: {paddingHorizontal: SPACING.md, marginHorizontal: -SPACING.md},
  time: {flexShrink: 0},
});
