import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {publishContent} from './content/publishContent.mjs';
import {runScript} from './support/processes.mjs';

await runScript(async ([projectId]) => {
  if (!projectId) {
    throw new Error('Usage: npm run content:publish -- <project ID>');
  }
  const firestore = getFirestore(initializeApp({projectId}));
  const {created, updated, unchanged, skipped} = await publishContent(
    firestore,
    'content',
  );
  console.log(
    `${projectId}: ${created} created, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped (changed by an editor).`,
  );
});
