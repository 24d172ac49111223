import {createAccount} from '../../support/emulatorBackend';
import {scenario} from '../support/appScenario';
import {signInAs} from '../support/demoContent';

const CONTEST_IDS = {
  upcoming: 'festival-passes',
  entered: 'headphones',
  closed: 'city-bike',
  won: 'cinema-year',
  'not-won': 'study-laptop',
};

for (const [stateName, contestId] of Object.entries(CONTEST_IDS)) {
  scenario(`contest ${stateName}`, async ({openApp}) => {
    const app = await openApp(`contests/${contestId}`, {
      account: await signInAs('user'),
    });
    await app.captureState(`contest-${stateName}`);
  });
}

scenario('refused entry', async ({openApp, messages: {common, contests}}) => {
  const app = await openApp('contests/ski-weekend', {
    account: await createAccount(),
  });
  await app.pressControl(contests.enter);
  await app.captureState('entry-birth-year-missing');
  await app.pressControl(contests.addBirthYear);
  await app.typeText(common.birthYear.label, '1980');
  await app.pressControl(common.save);
  await app.waitForText(contests.refusals.ageBlocked);
  await app.captureState('entry-age-blocked');
});

scenario('incomplete entry', async ({openApp, messages: {contests}}) => {
  const app = await openApp('contests/rail-pass', {
    account: await createAccount(),
  });
  await app.pressControl(contests.enter);
  await app.captureState('entry-incomplete');
  await app.captureSheet('conditions-sheet', () =>
    app.pressControl(contests.fullConditions),
  );
});

scenario('vote', async ({openApp, messages: {polls}}) => {
  const app = await openApp('polls', {account: await createAccount()});
  await app.pressControl('Eine Lehre');
  await app.waitForText(polls.voted);
  await app.captureState('poll-voted');
});

scenario('career', async ({openApp, messages: {career}}) => {
  const app = await openApp('career');
  await app.captureSheet('region-sheet', () => app.pressControl(career.region));
  await app.pressControl(career.region);
  await app.pressControl('Niederösterreich', 'radio');
  await app.captureState('jobs-filtered');
  await app.pressControl(career.sections.tips, 'radio');
  await app.captureState('career-tips');
});

scenario('education', async ({openApp, messages: {education}}) => {
  const app = await openApp('education');
  await app.pressControl(education.segments.master, 'radio');
  await app.captureState('masters');
  await app.typeText(education.search, 'qqqqzz');
  await app.waitForText(education.empty.noMatch);
  await app.captureState('programmes-no-match');
});
