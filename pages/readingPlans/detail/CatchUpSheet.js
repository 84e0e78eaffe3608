import {useMemo} from 'react';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {IconTile} from '../../../components/media/IconTile';
import {Sheet} from '../../../components/popups/Sheet';
import {AppText} from '../../../components/text/AppText';
import {useToday} from '../../../data/localTime';
import {translate} from '../../../logic/localization/translate';
import {
  buildCatchUpChanges,
  previewCatchUp,
} from '../../../logic/readingPlans/catchUp';
import {useFormatters} from '../../../services/useFormatters';

const METHOD_ICONS = {
  move: 'calendar-arrow-right',
  spread: 'arrow-expand-horizontal',
};

export function CatchUpSheet({plan, days, onSave, onClose}) {
  const today = useToday();
  const {formatDate} = useFormatters();
  const previews = useMemo(
    () => previewCatchUp({plan, days, today}),
    [plan, days, today],
  );

  function describeOutcome({minutes, endDate}) {
    return translate('readingPlans.catchUp.outcome', {
      pace: translate('readingPlans.pace', {count: minutes}),
      date: formatDate(endDate),
    });
  }

  function applyMethod(method) {
    onClose();
    onSave(
      buildCatchUpChanges({plan, days, method, today}),
      translate(`readingPlans.catchUp.done.${method}`),
      {days: plan.days},
    );
  }

  return (
    <Sheet
      title={translate('readingPlans.catchUp.title')}
      onClose={onClose}
      testID="planDetail.catchUpSheet">
      <ListCard>
        {previews.map((preview) => (
          <ListRow
            key={preview.method}
            leading={<IconTile icon={METHOD_ICONS[preview.method]} />}
            title={translate(`readingPlans.catchUp.${preview.method}`)}
            subtitle={describeOutcome(preview)}
            hasChevron={false}
            onPress={() => applyMethod(preview.method)}
            testID={`planDetail.catchUpSheet.${preview.method}`}
          />
        ))}
      </ListCard>
      <AppText variant="caption" align="center">
        {translate(
          previews.some(({method}) => method === 'spread')
            ? 'readingPlans.catchUp.note'
            : 'readingPlans.catchUp.cannotSpread',
        )}
      </AppText>
    </Sheet>
  );
}
