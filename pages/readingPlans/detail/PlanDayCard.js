import {memo} from 'react';

import {ListCard} from '../../../components/lists/ListCard';
import {useToday} from '../../../data/localTime';
import {getDateStyle} from '../../../logic/localization/formatters';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {DayRow} from '../DayRow';

/** An unread day whose date has passed shows no date, so it never looks overdue. */
function describeDay({day: {number, date, readDate}, today, formatDate}) {
  const shownDate = readDate ?? date;
  if (shownDate === today) {
    return translate('readingPlans.day.today', {number});
  }
  if (!readDate && date < today) {
    return translate('readingPlans.day.undated', {number});
  }
  const style = getDateStyle({date: shownDate, today, style: 'full'});
  return translate('readingPlans.day.dated', {
    number,
    date: formatDate(shownDate, style),
  });
}

/** Memoized, so that a check-off renders no other day. */
export const PlanDayCard = memo(({day, ...rowProps}) => {
  const today = useToday();
  const {formatDate} = useFormatters();

  return (
    <ListCard>
      <DayRow
        day={day}
        subtitle={describeDay({day, today, formatDate})}
        subtitleColor={day.date === today ? 'primary' : undefined}
        testID={`planDetail.day.${day.number}`}
        {...rowProps}
      />
    </ListCard>
  );
});
