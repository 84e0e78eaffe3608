import {MODERATOR_ROLES} from '@streamside/functions/domain/groups';
import {parsePostAttachments} from '@streamside/functions/domain/posts';
import {useMutation} from '@tanstack/react-query';
import {collection, orderBy, query, where} from 'firebase/firestore';
import {useState} from 'react';

import {buildEmptyPost, buildPostChanges} from '../../logic/feed/postForm';
import {useServices} from '../../services/ServicesContext';
import {useFunctionMutation} from '../backend/useFunctionMutation';
import {useLiveQuery} from '../liveQuery';
import {useSession} from '../session/SessionContext';
import {createRecordId} from '../sync/recordId';
import {getPostCollection, getPostDocument, saveContent} from './feedDocuments';
import {usePagedLiveQuery} from './usePagedLiveQuery';

const INITIAL_POST_COUNT = 20;

function parsePost(post) {
  return (
    post && {
      ...post,
      createdAt: post.createdAt.toMillis(),
      attachments: parsePostAttachments(post),
    }
  );
}

function parsePosts(posts) {
  return posts.map(parsePost);
}

function mapRolesByUserId(memberships) {
  return Object.fromEntries(
    memberships.map(({userId, role}) => [userId, role]),
  );
}

/** Listens to a group's posts of one `kind`, pinned first, then newest first. */
export function usePosts({groupId, kind}) {
  return usePagedLiveQuery({
    key: ['posts', groupId, kind],
    createSource: (firestore) =>
      query(
        getPostCollection(firestore, groupId),
        where('kind', '==', kind),
        orderBy('pinned', 'desc'),
        orderBy('createdAt', 'desc'),
      ),
    select: parsePosts,
    initialLimit: INITIAL_POST_COUNT,
  });
}

export function usePost({groupId, postId}) {
  return useLiveQuery({
    key: ['post', groupId, postId],
    createSource: (firestore) =>
      getPostDocument(firestore, {groupId, id: postId}),
    select: parsePost,
    // An editor must not open with the copy of an earlier visit.
    gcTime: 0,
  });
}

/** Returns the roles of the Host and Co-hosts by user ID, or undefined while they load. */
export function useModeratorRoles(groupId) {
  return useLiveQuery({
    key: ['moderators', groupId],
    createSource: (firestore) =>
      query(
        collection(firestore, 'groups', groupId, 'memberships'),
        where('role', 'in', MODERATOR_ROLES),
      ),
    select: mapRolesByUserId,
  }).data;
}

/** Returns a mutation that saves its variables to `post`, or else to one new post of `kind`. */
export function useSavePost({groupId, kind, post}) {
  const {firestore} = useServices().backend;
  const {userId: authorId} = useSession();
  const [newId] = useState(createRecordId);
  const reference = getPostDocument(firestore, post ?? {groupId, id: newId});

  return useMutation({
    async mutationFn(fields) {
      if (!post) {
        await saveContent({
          reference,
          fields,
          initialFields: buildEmptyPost({groupId, authorId, kind}),
        });
        return;
      }
      const changes = buildPostChanges(post, fields);
      if (Object.keys(changes).length > 0) {
        await saveContent({reference, fields: changes});
      }
    },
  });
}

export function usePinPost() {
  return useFunctionMutation('pinPost');
}
