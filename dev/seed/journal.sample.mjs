import {subtractDays} from './habitRecords.mjs';
import {createEntryRecord} from './journalRecords.mjs';

export function createSampleRecords({now, today}) {
  const lastYear = new Date(today);
  lastYear.setUTCFullYear(lastYear.getUTCFullYear() - 1);

  const entries = [
    {
      date: subtractDays(today, 1),
      title: 'An early walk',
      text: 'I left the phone at home and said the psalm out loud. It was slower, and better.',
      bookmarked: true,
    },
    {
      date: subtractDays(today, 2),
      title: 'Evening examen',
      text: 'Thankful for soup, and for a hard conversation that ended well.',
      templateId: 'examen',
    },
    {
      date: subtractDays(today, 5),
      title: 'Sermon notes',
      text: 'John 15:5. A branch does not strain to bear fruit. It stays attached.',
      bodyHtml:
        '<p>John 15:5. A branch does not strain to bear fruit. It <b>stays attached</b>.</p><br>' +
        '<blockquote><p><i>I am the vine. You are the branches.</i></p></blockquote><br>' +
        '<h2>Main points</h2><ul><li>Remaining comes before doing</li><li>Pruning is a sign of care</li></ul><br>' +
        '<h2>This week</h2><ol><li>Ten quiet minutes before email</li><li>Call Ruth</li></ol>',
      templateId: 'sermon',
      bookmarked: true,
    },
    {
      date: subtractDays(today, 30),
      text: 'The man at the garage would not let me pay. I argued, and then I just said thank you.',
      promptId: 'kindness',
      promptText: 'Where did you notice kindness you had not earned?',
    },
    {
      date: lastYear.toISOString().slice(0, 10),
      title: 'First week in the new flat',
      text: 'Boxes everywhere. I asked for one friend on this street.',
    },
    {
      date: subtractDays(today, 9),
      title: 'Half a thought',
      text: 'Something about manna, and not keeping it overnight.',
      deletedAt: now,
    },
  ];
  return {
    journalEntries: entries.map((entry, index) =>
      createEntryRecord({id: `entry${index + 1}`, ...entry}),
    ),
  };
}
