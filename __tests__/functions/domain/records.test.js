import {
  applyChanges,
  hasNewerFields,
  isLiveRecord,
  mergeRecords,
} from '@streamside/functions/domain/records';

function editRecord(record, changes, {time, deviceId = 'a'}) {
  const stamp = {time, deviceId, sequence: 0};
  return applyChanges({collection: 'habits', record, changes, stamp});
}

const original = editRecord(
  {id: 'habit1'},
  {name: 'Pray', targetPerDay: 1},
  {time: 100},
);

describe('applyChanges', () => {
  test('returns the same record when no value differs', () => {
    expect(editRecord(original, {name: 'Pray'}, {time: 200})).toBe(original);
  });

  test('gives a later version when the clock is behind the previous edit', () => {
    const edited = editRecord(original, {name: 'Read'}, {time: 5});

    expect(hasNewerFields(edited, original)).toBe(true);
  });
});

describe('mergeRecords', () => {
  test('keeps concurrent edits of different fields', () => {
    const local = editRecord(original, {name: 'Read'}, {time: 200});
    const remote = editRecord(
      original,
      {targetPerDay: 3},
      {time: 300, deviceId: 'b'},
    );

    expect(mergeRecords(local, remote)).toMatchObject({
      name: 'Read',
      targetPerDay: 3,
    });
  });

  test('keeps the later edit of one field, whichever reached the server last', () => {
    const local = editRecord(original, {name: 'Later'}, {time: 300});
    const remote = editRecord(
      original,
      {name: 'Earlier'},
      {time: 200, deviceId: 'b'},
    );

    expect(mergeRecords(local, {...remote, updatedAt: 400}).name).toBe('Later');
  });

  test('resolves equal times the same way on both devices', () => {
    const first = editRecord(original, {name: 'First'}, {time: 200});
    const second = editRecord(
      original,
      {name: 'Second'},
      {time: 200, deviceId: 'b'},
    );

    expect(mergeRecords(first, second)).toEqual(mergeRecords(second, first));
  });

  test('keeps concurrent additions to a map field', () => {
    const local = editRecord(
      original,
      {targetHistory: {'2027-01-01': 2}},
      {time: 200},
    );
    const remote = editRecord(
      original,
      {targetHistory: {'2027-01-02': 3}},
      {time: 300},
    );

    expect(mergeRecords(local, remote).targetHistory).toEqual({
      '2027-01-01': 2,
      '2027-01-02': 3,
    });
  });

  test('ignores the unversioned fields of an outdated server copy', () => {
    const local = {...original, plan: 'host', updatedAt: 2};
    const remote = {...original, plan: 'personal', updatedAt: 1};

    expect(mergeRecords(local, remote).plan).toBe('host');
  });
});

describe('a cleared tombstone', () => {
  const {versions} = editRecord(original, {deletedAt: 300}, {time: 300});
  const tombstone = {id: 'habit1', versions, clearedAt: 900, updatedAt: 900};

  test('replaces the content of an unedited copy', () => {
    expect(mergeRecords(original, tombstone)).toBe(tombstone);
  });

  test('leaves an edit that it never saw restorable', () => {
    const edited = editRecord(original, {name: 'Offline edit'}, {time: 200});

    expect(mergeRecords(edited, tombstone)).toMatchObject({
      name: 'Offline edit',
      deletedAt: 900,
    });
  });

  test('gives way to a record saved again under its ID', () => {
    const recreated = editRecord(tombstone, {name: 'Again'}, {time: 1000});

    expect(isLiveRecord(mergeRecords(recreated, tombstone))).toBe(true);
  });
});
