import {parseArgs} from 'node:util';
import {emailField} from '@zuckerl/contracts';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {object, string} from 'yup';
import {createServerEnvironment} from '../src/core/serverEnvironment';
import {initializeProject} from './initializeProject';

const argumentSchema = object({
  project: string().required().label('--project <id>'),
  editor: emailField.required().label('--editor <email>'),
});

/** Authenticates with Google's Application Default Credentials. */
async function setUpProject(): Promise<void> {
  const {values} = parseArgs({
    options: {project: {type: 'string'}, editor: {type: 'string'}},
  });
  const {project, editor} = argumentSchema.validateSync(values);
  const app = initializeApp({projectId: project});
  try {
    const {addedCityCount, setPasswordUrl} = await initializeProject(
      createServerEnvironment(app, {}),
      editor,
    );
    console.log(`Added ${addedCityCount} cities to ${project}.`);
    console.log(
      `${editor} is an editor. Set the password within one hour at:\n${setPasswordUrl}`,
    );
  } finally {
    await deleteApp(app);
  }
}

setUpProject().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
