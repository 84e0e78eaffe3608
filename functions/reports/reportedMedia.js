/** A file with `openReportIds` stays in the bucket for its reviewers, even after its removal. */
import {FieldValue} from 'firebase-admin/firestore';

import {listStoragePaths} from '../domain/media.js';
import {getMediaReference} from '../media/mediaRecords.js';
import {MEDIA_SCOPES} from '../media/scopes.js';
import {canOperatorReview} from '../moderation/canOperatorReview.js';
import {canReviewReport, getReportReference} from './reportRecords.js';

export function hasOpenReport(media) {
  return media?.openReportIds?.length > 0;
}

/** A client wrote the paths, so only files that the reporter can read are retained. */
export async function retainReportedMedia({
  firestore,
  reportId,
  report: {reporterId, content},
}) {
  const storagePaths = [
    content.avatarUrl,
    ...content.attachments.flatMap(listStoragePaths),
  ];
  for (const storagePath of storagePaths.filter(Boolean)) {
    const reference = getMediaReference(firestore, storagePath);
    const media = (await reference.get()).data();
    if (
      media?.status === 'stored' &&
      (await MEDIA_SCOPES[media.scope.type].canRead({
        firestore,
        userId: reporterId,
        media,
      }))
    ) {
      await reference.update({openReportIds: FieldValue.arrayUnion(reportId)});
    }
  }
}

export async function releaseReportedMedia({firestore, reportId}) {
  const {docs} = await firestore
    .collection('media')
    .where('openReportIds', 'array-contains', reportId)
    .get();
  await Promise.all(
    docs.map(({ref}) =>
      ref.update({openReportIds: FieldValue.arrayRemove(reportId)}),
    ),
  );
}

export async function canReviewMedia({firestore, userId, claims, media}) {
  for (const reportId of media?.openReportIds ?? []) {
    const report = (await getReportReference(firestore, reportId).get()).data();
    if (
      canOperatorReview({claims, userId, report}) ||
      (await canReviewReport({firestore, userId, report}))
    ) {
      return true;
    }
  }
  return false;
}
