import {screen} from '@testing-library/react-native';
import {buildCareerTip, createUniqueText} from '../../support/builders';
import {createJob} from '../../support/discoverContent';
import {createPhoneWithLists} from '../../support/discoverSteps';
import {saveContent} from '../../support/emulatorBackend';
import {pressControl, renderApp} from '../../support/renderApp';

describe('the job list', () => {
  it('filters by type and region together', async () => {
    const matchingJob = await createJob({type: 'holiday', region: 'Tirol'});
    const partTimeJob = await createJob({type: 'part_time', region: 'Tirol'});
    const viennaJob = await createJob({type: 'holiday', region: 'Wien'});
    await renderApp({path: 'career'});

    await pressControl('Holiday job', 'radio');
    await pressControl('Region: All of Austria');
    await pressControl('Tirol', 'radio');

    expect(await screen.findByText(matchingJob.title)).toBeOnTheScreen();
    expect(screen.queryByText(partTimeJob.title)).not.toBeOnTheScreen();
    expect(screen.queryByText(viennaJob.title)).not.toBeOnTheScreen();
  });

  it('offers to clear filters that match no job', async () => {
    await renderApp({
      path: 'career',
      phone: createPhoneWithLists({listJobs: []}),
    });
    await pressControl('Full-time', 'radio');

    await pressControl('Clear filters');

    expect(screen.getByRole('radio', {name: 'All'})).toBeChecked();
  });
});

describe('the job detail', () => {
  it('shows the pay and the deadline', async () => {
    const job = await createJob({
      salaryText: '€1,900 a month',
      validTo: '2099-01-01',
    });

    await renderApp({path: `jobs/${job.id}`});

    expect(await screen.findByText('€1,900 a month')).toBeVisible();
    expect(screen.getByText('1 Jan 2099')).toBeVisible();
  });

  it('prefills a task with the title', async () => {
    const job = await createJob();
    await renderApp({path: `jobs/${job.id}`});

    await pressControl('Add to to-do');

    expect(
      await screen.findByDisplayValue(job.title, {exact: false}),
    ).toBeVisible();
  });

  it('shows the illustration of the job type', async () => {
    const job = await createJob({type: 'part_time'});

    await renderApp({path: `jobs/${job.id}`});

    await screen.findByText(job.title);
    expect(screen.UNSAFE_getAllByProps({name: 'hotBeverage'})).not.toHaveLength(
      0,
    );
  });

  it('opens the application in the in-app browser', async () => {
    const job = await createJob({applyUrl: 'https://jobs.invalid/apply'});
    const app = await renderApp({path: 'career'});
    await pressControl(job.title);

    await pressControl('Apply');

    expect(app.openBrowser).toHaveBeenCalledWith('https://jobs.invalid/apply');
  });

  it('shows the not-found state for a listed job that was withdrawn meanwhile', async () => {
    const job = await createJob();
    await renderApp({path: 'career'});
    await screen.findByText(job.title);
    await saveContent('jobs', {...job, isArchived: true});

    await pressControl(job.title);

    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});

describe('a career tip', () => {
  it('opens as an article with headings and list items', async () => {
    const tip = await saveContent(
      'careerTips',
      buildCareerTip({
        title: createUniqueText('Tip'),
        publishedAt: new Date().toISOString(),
        body: '# Contents\n\n- Your schools',
      }),
    );
    await renderApp({path: 'career'});
    await pressControl('Tips', 'radio');

    await pressControl(tip.title);

    expect(
      await screen.findByRole('heading', {name: 'Contents'}),
    ).toBeVisible();
    expect(screen.getByText('Your schools')).toBeVisible();
  });
});
