import {addDays, listDates} from '../../../logic/calendar/dates';
import {getDailyPrompt, getPrompt} from '../../../logic/journal/prompts';
import {
  createTemplateBlocks,
  TEMPLATES,
} from '../../../logic/journal/templates';

test('90 consecutive days have 90 different prompts', () => {
  const dates = listDates('2026-12-01', addDays('2026-12-01', 89));

  expect(new Set(dates.map((date) => getDailyPrompt(date).text)).size).toBe(90);
});

test('getPrompt returns null for an unknown ID', () => {
  expect(getPrompt('unknown')).toBeNull();
});

test.each(TEMPLATES)(
  'the template $id has at least three headings',
  (template) => {
    const headings = createTemplateBlocks(template).filter(
      ({type}) => type === 'heading',
    );

    expect(headings.length).toBeGreaterThanOrEqual(3);
  },
);
