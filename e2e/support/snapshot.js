import {expect} from '@playwright/test';

/** Chooses `label` for the statements numbered `from` to `to`, both included. */
export async function answerStatements(page, {from, to, label}) {
  const snapshotPage = page.getByTestId('snapshot.page');
  for (let number = from; number <= to; number += 1) {
    const position = snapshotPage.getByText(`${number} of 24`, {exact: true});
    // The backoff of waitFor() would double the time per statement.
    await expect.poll(() => position.isVisible(), {intervals: [50]}).toBe(true);
    await snapshotPage.getByRole('radio', {name: label}).tap();
  }
}
