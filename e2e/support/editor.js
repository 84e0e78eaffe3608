import {expect} from '@playwright/test';
import {adminFirestore} from '../../dev/seed/admin.mjs';
import {writeContentItem} from '../../dev/seed/contentDocuments.mjs';
import {createStaffMember} from '../../dev/seed/staff.mjs';
import {fillCredentials} from './account';

export const DESKTOP_OPTIONS = {
  viewport: {width: 1280, height: 800},
  isMobile: false,
};
export const PHONE_VIEWPORT = {width: 390, height: 844};

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function clickButton(scope, name) {
  return getButton(scope, name).click();
}

export function getField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

/** Clicks the button `name` in `scope`, then the dialog's button of the same name. */
export async function confirmAction(page, name, scope = page) {
  await clickButton(scope, name);
  await clickButton(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function submitEditorSignIn(page, member) {
  await page.goto('/editor');
  await fillCredentials(page, member);
  await clickButton(page, 'Sign in');
}

export async function signInWithRole(page, role) {
  await submitEditorSignIn(page, await createStaffMember(role));
  await page.getByRole('navigation').waitFor();
}

export async function saveDraft(page) {
  await clickButton(page, 'Save draft');
  await page.getByText(/^Draft( saved)? · /).waitFor();
}

export async function publishItem(page) {
  await clickButton(page, 'Publish');
  await page.getByText('Published · members have this version').waitFor();
}

/** Records the items that `page` writes, and returns the function that restores them for other tests. */
export async function trackContentChanges(page) {
  const originals = new Map();
  await page.route(/\/(publishContent|saveContentDraft)$/, async (route) => {
    const {collection, itemId} = route.request().postDataJSON().data;
    const editId = `${collection}_${itemId}`;
    if (!originals.has(editId)) {
      originals.set(
        editId,
        await adminFirestore.doc(`${collection}/${itemId}`).get(),
      );
    }
    await route.continue();
  });
  return async () => {
    for (const [editId, snapshot] of originals) {
      await adminFirestore.doc(`contentEdits/${editId}`).delete();
      await writeContentItem(snapshot.ref.parent.id, {
        id: snapshot.id,
        ...(snapshot.data() ?? {clearedAt: Date.now()}),
      });
    }
  };
}
