import {listDates} from '../../../logic/calendar/dates';
import {
  createSchedule,
  findDevotional,
  listDevotionalDays,
} from '../../../logic/devotionals/schedule';

const today = '2027-01-22';
const UNDATED = ['c', 'a', 'b'].map((id) => ({id, date: null}));

function findId(devotionals, date) {
  return findDevotional(createSchedule(devotionals), {date, today})?.id;
}

describe('findDevotional', () => {
  test('rotates undated devotionals in ID order across a year boundary', () => {
    const ids = listDates('2026-12-29', '2027-01-03').map((date) =>
      findId(UNDATED, date),
    );

    expect(['abcabc', 'bcabca', 'cabcab']).toContain(ids.join(''));
  });

  test('prefers the devotional dated for the day', () => {
    expect(findId([...UNDATED, {id: 'dated', date: today}], today)).toBe(
      'dated',
    );
  });

  test('keeps dated devotionals out of the rotation', () => {
    const devotionals = [...UNDATED, {id: 'dated', date: '2027-01-23'}];

    const ids = listDates('2027-01-15', today).map((date) =>
      findId(devotionals, date),
    );

    expect(new Set(ids)).toEqual(new Set(['a', 'b', 'c']));
  });

  test.each(['2027-01-23', 'yesterday', '2027-13-01'])(
    'finds nothing for date %s',
    (date) => {
      expect(
        findId([...UNDATED, {id: 'dated', date: '2027-01-23'}], date),
      ).toBeUndefined();
    },
  );

  test('finds nothing in an empty collection', () => {
    expect(findId([], today)).toBeUndefined();
  });
});

describe('listDevotionalDays', () => {
  function listDayDates(devotionals) {
    return listDevotionalDays(createSchedule(devotionals), today).map(
      ({date}) => date,
    );
  }

  test('lists the last 30 days, newest first', () => {
    expect(listDayDates(UNDATED)).toEqual(
      listDates('2026-12-24', today).reverse(),
    );
  });

  test('lists older dated devotionals but no future one', () => {
    const devotionals = [
      {id: 'old', date: '2025-04-20'},
      {id: 'future', date: '2027-01-23'},
    ];

    expect(listDayDates(devotionals)).toEqual(['2025-04-20']);
  });
});
