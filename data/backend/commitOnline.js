import {runTransaction} from 'firebase/firestore';

/** Runs `writeDocuments(transaction)`. Unlike `setDoc`, it rejects when the server cannot be reached. */
export function commitOnline(firestore, writeDocuments) {
  return runTransaction(firestore, writeDocuments, {maxAttempts: 2});
}
