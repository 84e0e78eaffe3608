import {StyleSheet, View} from 'react-native';

import {Row} from '../../components/layout/Row';
import {IconTile} from '../../components/media/IconTile';
import {Notice} from '../../components/states/Notice';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {VolumeList} from './VolumeList';

export function ExportSummary({volumes, missingPhotoCount, onOpenVolume}) {
  const [{entryCount, period}] = volumes;

  return (
    <>
      {missingPhotoCount > 0 && (
        <Notice
          icon="image-off-outline"
          message={translate('journalExport.ready.incompleteMessage', {
            count: missingPhotoCount,
          })}
        />
      )}
      {volumes.length > 1 ? (
        <VolumeList volumes={volumes} onOpen={onOpenVolume} />
      ) : (
        <Row>
          <IconTile icon="book-check-outline" color="primary" size={48} />
          <View style={styles.titles}>
            <AppText variant="title">
              {translate('journalExport.entryCount', {count: entryCount})}
            </AppText>
            <AppText variant="caption">{period}</AppText>
          </View>
        </Row>
      )}
      <AppText variant="note" color="onSurfaceVariant">
        {translate('journalExport.ready.privacy')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({titles: {flex: 1}});
