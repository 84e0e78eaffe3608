import {tapButton} from './account';
import {signIn} from './signIn';

export async function openGroupsTab(page, member) {
  await signIn(page, member);
  await page.getByRole('tab', {name: 'Groups'}).tap();
}

export async function openGroupHome(page, member, group) {
  await openGroupsTab(page, member);
  await page.getByTestId(`groups.row.${group.id}`).tap();
}

export async function enterInviteCode(page, inviteCode) {
  await page.getByLabel('Invite code').fill(inviteCode);
  await tapButton(page, 'Find group');
}

/** Offers the group whose home is open to the member named `name`. */
export async function offerHandoff(page, name) {
  await tapButton(page, 'Group settings');
  await page.getByRole('button', {name: 'Hand off hosting'}).tap();
  await page.getByTestId('groupHandoff.page').getByText(name).tap();
  await tapButton(page, 'Send offer');
}
