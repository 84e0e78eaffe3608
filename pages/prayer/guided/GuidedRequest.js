import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {LinkedParagraphs} from '../../../components/text/LinkedParagraphs';
import {useFormatInstant} from '../../../data/useFormatInstant';
import {translate} from '../../../logic/localization/translate';
import {listUpdates} from '../../../logic/prayer/requestUpdates';
import {SPACING} from '../../../styles/metrics';
import {ForNameOverline} from '../ForNameOverline';
import {RequestPassage} from '../RequestPassage';
import {GuidedSharing} from '../shared/GuidedSharing';
import {useIsOwnRequest} from '../useIsOwnRequest';

export function GuidedRequest({request}) {
  const formatInstant = useFormatInstant();
  const isOwn = useIsOwnRequest(request);
  const [latestUpdate] = listUpdates(request);

  return (
    <View style={styles.request}>
      <ForNameOverline request={request} color="accent" align="center" />
      <LinkedText
        variant="display"
        align="center"
        role="heading"
        testID="guidedPrayer.title">
        {request.title}
      </LinkedText>
      {Boolean(request.details) && (
        <LinkedParagraphs
          variant="scripture"
          color="onSurfaceVariant"
          align="center">
          {request.details}
        </LinkedParagraphs>
      )}
      {!isOwn && <GuidedSharing request={request} />}
      {latestUpdate && (
        <View style={styles.update}>
          <AppText variant="overline" align="center">
            {translate('prayer.guided.latestUpdate', {
              date: formatInstant(latestUpdate.createdAt),
            })}
          </AppText>
          <LinkedParagraphs variant="writing" align="center">
            {latestUpdate.text}
          </LinkedParagraphs>
        </View>
      )}
      {Boolean(request.osis) && <RequestPassage osis={request.osis} />}
    </View>
  );
}

const styles = StyleSheet.create({
  request: {gap: SPACING.lg, paddingHorizontal: SPACING.sm},
  update: {gap: SPACING.xs, marginTop: SPACING.sm},
});
