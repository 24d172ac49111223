import {buildBranch} from '../../support/builders';
import {createAccount, createOffer} from '../../support/emulatorBackend';
import {openPreview} from '../support/preview';
import {expect, test} from '../support/test';

test('a new user finds an offer and redeems it at the counter', async ({
  browser,
}) => {
  const offer = await createOffer({
    partnerName: 'Forno',
    cityIds: ['graz'],
    branches: [buildBranch({lat: 47.0745, lng: 15.4302})],
  });
  const account = await createAccount();
  const partner = await createAccount({
    role: 'partner',
    partnerId: offer.partnerId,
  });
  const page = await openPreview(browser, {preferences: null});
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', {name, exact: true});
  const offerCard = getButton(new RegExp(`^${offer.title},`));

  await test.step('pick Graz', async () => {
    await getButton('Skip').click();
    await page.getByRole('radio', {name: 'Graz, Steiermark'}).click();
    await getButton('Continue with Graz').click();
    await getButton('Skip').click();
    await getButton('Not now').click();
  });

  await test.step('find the offer in the list', async () => {
    await page.getByRole('tab', {name: 'Offers'}).click();
    await page.getByRole('searchbox').fill(offer.title);
    await page.keyboard.press('Enter');
    await expect(page.getByText('1 offer in Graz')).toBeVisible();
    await expect(offerCard).toBeVisible();
  });

  await test.step('open it from the map', async () => {
    await page.getByRole('radio', {name: 'Map'}).click();
    await getButton(`Forno: ${offer.title}`).click();
    await offerCard.click();
  });

  await test.step('sign in and return to the offer', async () => {
    await getButton('Redeem').click();
    await page.getByLabel('Email', {exact: true}).fill(account.email);
    await page.getByLabel('Password', {exact: true}).fill(account.password);
    await getButton('Sign in').click();
    await expect(page.getByText('0 so far · You: 0 of 1')).toBeVisible();
  });

  await test.step('have the code scanned', async () => {
    await getButton('Redeem').click();
    const code = await page
      .getByText(/^[A-Z0-9]{4}-[A-Z0-9]{4}$/)
      .filter({visible: true})
      .innerText();
    await partner.call('scanRedemption', {code});
    await expect(page.getByText('Redeemed', {exact: true})).toBeVisible();
  });
});
