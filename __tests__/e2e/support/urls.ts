import {LOOPBACK_HOST} from '../../../dev/environments';
import {TEST_PORTS} from '../../support/testPorts';

/** WebAuthn rejects an IP address as the relying party, so the preview is opened by host name. */
export const PREVIEW_URL = `http://localhost:${TEST_PORTS.preview}`;
export const BACKOFFICE_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.backoffice}`;
