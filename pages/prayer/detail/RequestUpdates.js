import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useFormatInstant} from '../../../data/useFormatInstant';
import {translate} from '../../../logic/localization/translate';
import {listUpdates} from '../../../logic/prayer/requestUpdates';
import {useIsOwnRequest} from '../useIsOwnRequest';
import {NoteCard} from './NoteCard';

const PAGE_SIZE = 10;

export function RequestUpdates({request}) {
  const navigation = useNavigation();
  const formatInstant = useFormatInstant();
  const isOwn = useIsOwnRequest(request);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const updates = listUpdates(request);

  function openEditor(updateId) {
    navigation.navigate('PrayerUpdateEditor', {
      requestId: request.id,
      updateId,
    });
  }

  function renderUpdate({id, text, createdAt}) {
    const date = formatInstant(createdAt);
    return (
      <NoteCard
        key={id}
        heading={date}
        text={text}
        editLabel={translate('prayer.updates.editLabel', {date})}
        onEdit={isOwn ? () => openEditor(id) : undefined}
      />
    );
  }

  if (!isOwn && updates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={translate('prayer.updates.title')}
        actionLabel={translate('prayer.updates.add')}
        onAction={isOwn ? () => openEditor() : undefined}
        testID="prayerDetail.updates"
      />
      {updates.length === 0 && (
        <Card onPress={() => openEditor()}>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {translate('prayer.updates.empty')}
          </AppText>
        </Card>
      )}
      {updates.slice(0, visibleCount).map(renderUpdate)}
      {updates.length > visibleCount && (
        <Button
          label={translate('prayer.updates.showEarlier')}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
