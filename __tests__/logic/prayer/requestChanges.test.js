import {selectChangedFields} from '../../../logic/forms/selectChangedFields';
import {
  buildAnswerChanges,
  buildReopenChanges,
  buildUnarchiveChanges,
} from '../../../logic/prayer/requestStatus';
import {listUpdates} from '../../../logic/prayer/requestUpdates';

test('an edit contains only the changed fields', () => {
  const initialValues = {title: 'Surgery', details: 'Monday'};
  const values = {title: 'Surgery', details: ''};

  expect(selectChangedFields({initialValues, values})).toEqual({details: ''});
});

test('answering sets the status, the note and the time', () => {
  expect(buildAnswerChanges({request: {}, answerNote: 'Home', now: 9})).toEqual(
    {status: 'answered', answerNote: 'Home', answeredAt: 9},
  );
});

test('editing an answer keeps answeredAt', () => {
  const request = {answeredAt: 5};

  expect(buildAnswerChanges({request, answerNote: 'Home', now: 9})).toEqual({
    answerNote: 'Home',
  });
});

test('reopening keeps the note as an update dated answeredAt', () => {
  const changes = buildReopenChanges({answerNote: 'Home', answeredAt: 5});

  expect(listUpdates(changes)).toMatchObject([{text: 'Home', createdAt: 5}]);
});

test('reopening without a note adds no update', () => {
  expect(buildReopenChanges({answerNote: '', answeredAt: 5})).toEqual({
    status: 'open',
    answerNote: '',
    answeredAt: null,
  });
});

test.each([
  [null, 'open'],
  [5, 'answered'],
])(
  'unarchiving with answeredAt %s gives the status %s',
  (answeredAt, status) => {
    expect(buildUnarchiveChanges({answeredAt})).toEqual({status});
  },
);
