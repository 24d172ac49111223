import {seedEmulators} from '../../../dev/demo/seedEmulators';
import {LOOPBACK_HOST} from '../../../dev/environments';
import {TEST_PORTS} from '../../support/testPorts';
import {signInAs} from './demoContent';

export default async function ensureDemoContent(): Promise<void> {
  const hasDemoContent = await signInAs('editor').then(
    () => true,
    () => false,
  );
  if (!hasDemoContent) {
    await seedEmulators({host: LOOPBACK_HOST, ports: TEST_PORTS});
  }
}
