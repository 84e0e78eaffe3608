import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import {saveSnapshotAnswer, submitSnapshot} from '../../../data/snapshotDraft';
import {useStoreMutation} from '../../../data/sync/storeHooks';
import {getResumeIndex, STATEMENTS} from '../../../logic/snapshot/statements';
import {useServices} from '../../../services/ServicesContext';

/** Exceeds the platforms' double-tap timeout, so both taps answer the same statement. */
const ADVANCE_DELAY_MS = 400;

/** Returns the current statement's state and actions. It advances only after an answer is saved. */
export function useQuestionnaire(storedDraft) {
  const navigation = useNavigation();
  const {clock, haptics} = useServices();
  const answerMutation = useStoreMutation(saveSnapshotAnswer);
  const submitMutation = useStoreMutation(submitSnapshot);
  const {isSuccess: isAnswerSaved, reset: resetAnswerMutation} = answerMutation;

  // Submission deletes the stored draft while this page is still visible.
  const isSubmitting = submitMutation.isPending || submitMutation.isSuccess;
  const draft = isSubmitting ? submitMutation.variables.draft : storedDraft;
  const answers = draft?.answers ?? [];
  const [index, setIndex] = useState(getResumeIndex(answers));
  const isAnswered = index < answers.length;
  const isLast = index === STATEMENTS.length - 1;

  const showStatement = useCallback(
    (newIndex) => {
      resetAnswerMutation();
      setIndex(newIndex);
    },
    [resetAnswerMutation],
  );

  useEffect(() => {
    if (isAnswerSaved && !isLast) {
      const timer = setTimeout(
        () => showStatement(index + 1),
        ADVANCE_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [index, isAnswerSaved, isLast, showStatement]);

  function selectAnswer(answer) {
    if (!isSubmitting) {
      haptics.triggerLightImpact();
      answerMutation.mutate({index, answer});
    }
  }

  function submitAnswers() {
    submitMutation.mutate(
      {draft, takenAt: clock.getNow()},
      {
        onSuccess: () =>
          navigation.replace('SnapshotResult', {resultId: draft.resultId}),
      },
    );
  }

  return {
    index,
    answer: answers[index],
    isAnswered,
    isLast,
    isSubmitting,
    canShowNext: isAnswered && !isLast && answerMutation.isIdle,
    selectAnswer,
    showPrevious: () => showStatement(index - 1),
    showNext: () => showStatement(index + 1),
    submitAnswers,
  };
}
