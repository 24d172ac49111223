import type {Endpoints} from '../core/endpoint';
import {inviteStaff} from './inviteStaff';
import {setUserRole} from './setUserRole';
import {getStaffIdentity, listStaff} from './staffMembers';

export const staffEndpoints = {
  getStaffIdentity: {handleRequest: getStaffIdentity},
  listStaff: {handleRequest: listStaff},
  inviteStaff: {handleRequest: inviteStaff, secrets: ['SMTP_URL']},
  setUserRole: {handleRequest: setUserRole},
} satisfies Partial<Endpoints>;
