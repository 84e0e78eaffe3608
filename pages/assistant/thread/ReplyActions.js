import {useNavigation, useRoute} from '@react-navigation/native';
import {truncateText} from '@streamside/functions/domain/truncateText';

import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {MAX_TITLE_LENGTH} from '../../../logic/prayer/requestForm';
import {SPACING} from '../../../styles/metrics';
import {ReportSheet} from '../../reports/ReportSheet';
import {InsertReplySheet} from './InsertReplySheet';

export function ReplyActions({
  exchange: {requestId, entryId, text, replyText},
}) {
  const navigation = useNavigation();
  const {params} = useRoute();
  const insertSheet = usePopup();
  const reportSheet = usePopup();

  function saveAsPrayer() {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'PrayerEditor') {
      navigation.popTo(
        'PrayerEditor',
        {addedDetails: replyText},
        {merge: true},
      );
    } else {
      navigation.navigate('PrayerEditor', {
        title: truncateText(text.split('\n')[0], MAX_TITLE_LENGTH),
        details: replyText,
      });
    }
  }

  return (
    <Row gap={SPACING.sm} isWrapping>
      <Button
        variant="tonal"
        isCompact
        label={translate('assistant.saveAsPrayer')}
        onPress={saveAsPrayer}
      />
      <Button
        variant="tonal"
        isCompact
        label={translate('assistant.insert.title')}
        onPress={() => insertSheet.open()}
      />
      <IconButton
        icon="flag-outline"
        size={20}
        color="onSurfaceVariant"
        label={translate('reports.kinds.assistantReply.sheetTitle')}
        onPress={() => reportSheet.open()}
      />
      {insertSheet.isOpen && (
        <InsertReplySheet
          replyText={replyText}
          entryId={params?.entryId ?? entryId}
          onClose={insertSheet.close}
        />
      )}
      {reportSheet.isOpen && (
        <ReportSheet
          target={{kind: 'assistantReply', requestId}}
          onClose={reportSheet.close}
        />
      )}
    </Row>
  );
}
