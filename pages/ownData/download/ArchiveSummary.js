import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {IconTile} from '../../../components/media/IconTile';
import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';

/** Rounds up to one decimal, so that a small file is not 0 MB. */
function convertToMegabytes(bytes) {
  return Math.ceil(bytes / 100_000) / 10;
}

export function ArchiveSummary({file, fileCount, missingFileCount}) {
  return (
    <>
      <Row>
        <IconTile icon="folder-zip-outline" size={56} />
        <View style={styles.titles}>
          <AppText variant="title">{file.name}</AppText>
          <AppText variant="caption">
            {translate('ownData.download.ready.summary', {
              count: fileCount,
              megabytes: convertToMegabytes(file.bytes),
            })}
          </AppText>
        </View>
      </Row>
      {missingFileCount > 0 && (
        <Notice
          icon="cloud-off-outline"
          message={translate('ownData.download.ready.missing', {
            count: missingFileCount,
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1},
});
