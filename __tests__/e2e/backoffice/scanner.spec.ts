import {formatRedemptionCode} from '@zuckerl/contracts';
import {getViennaDateTime} from '@zuckerl/contracts/viennaTime';
import {createOffer} from '../../support/emulatorBackend';
import {findSeriousViolations} from '../support/accessibility';
import {failNextCall, stubCallable} from '../support/callableFaults';
import {expect, test} from '../support/test';
import {clickButton} from './contentPages';
import {getAnswer, issueCode, openScanner, typeCode} from './scannerPage';

test.use({viewport: {width: 390, height: 844}});

test('accepts a typed code without a camera and shows its offer', async ({
  page,
}) => {
  const offer = await createOffer({
    discountText: '2 for 1',
    conditions: 'Dine-in only.',
  });
  await openScanner(page, offer);
  await expect(page.getByRole('button', {name: 'Start camera'})).toBeVisible();

  await typeCode(
    page,
    formatRedemptionCode(await issueCode(offer)).toLowerCase(),
  );

  await expect(getAnswer(page, 'Accepted')).toContainText(offer.title);
  await expect(getAnswer(page, 'Accepted')).toContainText('2 for 1');
  await expect(getAnswer(page, 'Accepted')).toContainText('Dine-in only.');
});

test('lists an accepted code and is ready for the next one', async ({page}) => {
  const offer = await createOffer();
  const code = await issueCode(offer);
  await openScanner(page, offer);

  await typeCode(page, code);
  await clickButton(page, 'Next code');

  await expect(page.getByRole('listitem')).toContainText(
    formatRedemptionCode(code),
  );
  await expect(page.getByLabel('Type the code')).toBeEmpty();
});

test('says when another device used the code', async ({page}) => {
  const offer = await createOffer();
  const code = await issueCode(offer);
  const partner = await openScanner(page, offer);
  const {usedAt} = await partner.call('scanRedemption', {code});

  await typeCode(page, code);

  await expect(getAnswer(page, 'Already used')).toContainText(
    getViennaDateTime(new Date(usedAt)).slice(-5),
  );
});

test('says after a reload that and when this device accepted the code', async ({
  page,
}) => {
  const offer = await createOffer();
  const code = await issueCode(offer);
  await openScanner(page, offer);
  await typeCode(page, code);
  await expect(getAnswer(page, 'Accepted')).toBeVisible();

  await page.reload();
  await typeCode(page, code);

  await expect(getAnswer(page, 'Already scanned')).toContainText(
    /accepted the code on .* \d\d:\d\d/,
  );
});

test('does not know the code of another partner', async ({page}) => {
  await openScanner(page, await createOffer());

  await typeCode(page, await issueCode(await createOffer()));

  await expect(getAnswer(page, 'Unknown code')).toBeVisible();
});

test('says that a code has expired', async ({page}) => {
  await openScanner(page, await createOffer());
  await stubCallable(page, 'scanRedemption', {
    error: {status: 'FAILED_PRECONDITION', details: {reason: 'code-expired'}},
  });

  await typeCode(page, 'K7M4-9QXD');

  await expect(getAnswer(page, 'Expired')).toBeVisible();
});

for (const [fault, expectedTitle] of [
  ['no network', 'No connection'],
  ['a timeout', 'No connection'],
  ['a server error', 'Check failed'],
  ['a lost response', 'No connection'],
] as const) {
  test(`accepts the code once on a retry after ${fault}`, async ({page}) => {
    const offer = await createOffer();
    const partner = await openScanner(page, offer);
    await failNextCall(page, 'scanRedemption', fault);

    await typeCode(page, await issueCode(offer));
    await clickButton(getAnswer(page, expectedTitle), 'Try again');

    await expect(getAnswer(page, 'Accepted')).toBeVisible();
    expect(await partner.call('getOffer', {offerId: offer.id})).toMatchObject({
      redemptionCount: 1,
    });
  });
}

test('accepts the code after a lost response and a reload', async ({page}) => {
  const offer = await createOffer();
  const code = await issueCode(offer);
  await openScanner(page, offer);
  await failNextCall(page, 'scanRedemption', 'a lost response');
  await typeCode(page, code);
  await expect(getAnswer(page, 'No connection')).toBeVisible();

  await page.reload();
  await typeCode(page, code);

  await expect(getAnswer(page, 'Accepted')).toBeVisible();
});

test('has no serious accessibility violation', async ({page}) => {
  const offer = await createOffer();
  await openScanner(page, offer);
  await typeCode(page, await issueCode(offer));
  await expect(getAnswer(page, 'Accepted')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);

  await clickButton(page, 'Next code');
  await expect(page.getByRole('listitem')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
});
