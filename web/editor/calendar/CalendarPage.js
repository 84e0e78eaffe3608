import {useState} from 'react';

import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {Skeleton} from '../../../components/states/Skeleton';
import {useToday} from '../../../data/localTime';
import {getMonthStart} from '../../../logic/calendar/dates';
import {translate} from '../../../logic/localization/translate';
import {LiveQueryGate} from '../../../pages/sync/LiveQueryGate';
import {useFormatters} from '../../../services/useFormatters';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {useContentItems} from '../content/useContentItems';
import {EditorPage} from '../layout/EditorPage';
import {CalendarMonth} from './CalendarMonth';

export function CalendarPage() {
  const today = useToday();
  const {formatDate} = useFormatters();
  const query = useContentItems('devotionals');
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);

  return (
    <EditorPage
      section="Calendar"
      title={formatDate(monthStart, 'monthYear')}
      subtitle={translate('editor.sections.Calendar.subtitle')}
      actions={
        <Row gap={SPACING.sm}>
          <IconButton
            icon="chevron-left"
            label={translate('editor.calendar.previous')}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <Button
            label={translate('editor.calendar.current')}
            variant="tonal"
            isCompact
            onPress={() => setMonthOffset(0)}
          />
          <IconButton
            icon="chevron-right"
            label={translate('editor.calendar.next')}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </Row>
      }>
      <LiveQueryGate
        query={query}
        skeleton={<Skeleton height={600} radius={RADIUS.card} />}>
        <CalendarMonth
          items={query.data}
          monthStart={monthStart}
          today={today}
        />
      </LiveQueryGate>
    </EditorPage>
  );
}
