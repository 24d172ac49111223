import type {Locator, Page} from '@playwright/test';
import type {Contest} from '@zuckerl/contracts';
import type {EmulatorAccount} from '../../../dev/emulators/emulatorClient';
import {buildContest, createUniqueText} from '../../support/builders';
import {createAccount, saveContent} from '../../support/emulatorBackend';
import {expect} from '../support/test';
import {clickButton, openAsEditor} from './contentPages';

export function createContest(): Promise<Contest> {
  return saveContent(
    'contests',
    buildContest({
      title: createUniqueText('Contest'),
      question: 'What is the capital?',
    }),
  );
}

export async function createEntrant(
  contest: Contest,
  answer: string,
  emailVerified = true,
): Promise<EmulatorAccount> {
  const entrant = await createAccount({emailVerified});
  await entrant.call('enterContest', {
    contestId: contest.id,
    answer,
    consent: true,
  });
  return entrant;
}

export async function closeContest(contest: Contest): Promise<void> {
  await saveContent('contests', {...contest, endsAt: new Date().toISOString()});
}

export async function openClosedContest(
  page: Page,
  contest: Contest,
): Promise<void> {
  await closeContest(contest);
  await openAsEditor(page, `/contests/${contest.id}/entries`);
}

export function getWinnerSection(page: Page): Locator {
  return page.getByRole('region', {name: 'Winners'});
}

export async function drawOneWinner(page: Page): Promise<void> {
  await clickButton(page, 'Draw winners');
  await clickButton(page, 'Draw now');
  await expect(getWinnerSection(page)).toBeVisible();
}
