import {useMutation} from '@tanstack/react-query';
import {collection, doc, orderBy, query} from 'firebase/firestore';

import {useServices} from '../../services/ServicesContext';
import {useSession} from '../session/SessionContext';
import {getPostDocument, saveContent} from './feedDocuments';
import {usePagedLiveQuery} from './usePagedLiveQuery';

const INITIAL_COMMENT_COUNT = 30;

function getCommentCollection(firestore, post) {
  return collection(getPostDocument(firestore, post), 'comments');
}

function parseComments(comments) {
  return comments
    .map((comment) => ({...comment, createdAt: comment.createdAt.toMillis()}))
    .reverse();
}

/** Listens to the latest comments of `post`, oldest first. */
export function useComments(post) {
  return usePagedLiveQuery({
    key: ['comments', post.groupId, post.id],
    createSource: (firestore) =>
      query(
        getCommentCollection(firestore, post),
        orderBy('createdAt', 'desc'),
      ),
    select: parseComments,
    initialLimit: INITIAL_COMMENT_COUNT,
  });
}

/** Returns a mutation whose variables are `{commentId, body, isNew}`. */
export function useSaveComment(post) {
  const {firestore} = useServices().backend;
  const {userId: authorId} = useSession();
  return useMutation({
    mutationFn: ({commentId, body, isNew = false}) =>
      saveContent({
        reference: doc(getCommentCollection(firestore, post), commentId),
        fields: {body},
        initialFields: isNew ? {authorId} : undefined,
      }),
  });
}
