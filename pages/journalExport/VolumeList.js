import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {AppIcon} from '../../components/media/AppIcon';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';

const ACTION_ICONS = {share: 'export-variant', print: 'printer-outline'};

export function VolumeList({volumes, onOpen}) {
  const [{action}] = volumes;

  return (
    <>
      <AppText color="onSurfaceVariant">
        {translate(`journalExport.ready.volumes.${action}`, {
          count: volumes.length,
        })}
      </AppText>
      <ListCard>
        {volumes.map((volume, index) => (
          <ListRow
            key={volume.name}
            icon="book-outline"
            title={translate('journalExport.volume', {number: index + 1})}
            subtitle={volume.period}
            hasChevron={false}
            indicator={<AppIcon name={ACTION_ICONS[action]} color="primary" />}
            onPress={() => onOpen(volume)}
          />
        ))}
      </ListCard>
    </>
  );
}
