import {object} from 'yup';
import type {CallableContracts, EmptyResponse, Page} from './callableContract';
import {
  createEnumField,
  emailField,
  emptyRequestSchema,
  idField,
  pageRequestSchema,
} from './fields';
import {languageField} from './profiles';

export const STAFF_ROLES = ['editor', 'partner'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export interface StaffMember {
  userId: string;
  email: string;
  role: StaffRole;
  partnerId?: string;
  partnerName?: string;
  /** Absent until the invitation is used. */
  lastSignInAt?: string;
}

const partnerIdField = idField.when('role', {
  is: 'partner',
  then: field => field.required(),
  otherwise: field => field.strip(),
});

export const staffInvitationSchema = object({
  email: emailField.required(),
  role: createEnumField(STAFF_ROLES).required(),
  partnerId: partnerIdField,
  language: languageField,
});

export interface StaffResponses {
  /** The caller's own role; null for an account without one. */
  getStaffIdentity: StaffMember | null;
  listStaff: Page<StaffMember>;
  /** Refused with `not-verified` for an existing account whose address is not verified. */
  inviteStaff: StaffMember;
  /** Refusals: `not-verified`, `last-editor`. */
  setUserRole: EmptyResponse;
}

export const staffCallables = {
  getStaffIdentity: {access: 'account', schema: emptyRequestSchema},
  listStaff: {access: 'editor', schema: pageRequestSchema},
  inviteStaff: {access: 'editor', schema: staffInvitationSchema},
  setUserRole: {
    access: 'editor',
    // A null role revokes.
    schema: object({
      userId: idField.required(),
      role: createEnumField(STAFF_ROLES).nullable().default(null),
      partnerId: partnerIdField,
    }),
  },
} satisfies CallableContracts<StaffResponses>;
