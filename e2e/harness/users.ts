import { randomInt, randomUUID } from 'node:crypto';

import type {
  Company,
  CompanyInput,
  Role,
  SeekerProfile,
  Session,
} from '../../mobile/src/api/schema';
import { createApiClient, readData, type ApiClient } from './apiClient';
import { getSmsCode } from './control';
import { CITY_IDS, TRADE_IDS } from './referenceIds';
import type { ServerProcess } from './serverProcess';

/** The test logins of a seeded server. */
export const SEEDED_PHONES = {
  seeker: '+355690000001',
  employer: '+355690000002',
  moderator: '+355690000003',
};

export interface TestUser {
  id: string;
  server: ServerProcess;
  session: Session;
  api: ApiClient;
  /** Registered at sign-in, as the app does, so a notification is queued before a page opens. */
  deviceToken: string;
}

export interface TestEmployer extends TestUser {
  company: Company;
}

export function generatePhoneNumber(): string {
  return `+35568${randomInt(1_000_000, 10_000_000)}`;
}

export async function signInUser(server: ServerProcess, phone: string): Promise<TestUser> {
  const publicApi = createApiClient(server.apiUrl);
  await publicApi.POST('/auth/code', { body: { phone } });
  const code = await getSmsCode(server, phone);
  const session = await readData(
    publicApi.POST('/auth/verify', { body: { phone, code, locale: 'en' } }),
  );
  const api = createApiClient(server.apiUrl, session.token);
  const deviceToken = randomUUID();
  await api.PUT('/me/devices/{device_token}', { params: { path: { device_token: deviceToken } } });
  return { id: session.user.id, server, session, api, deviceToken };
}

/** Creates an account that has `role`, but no CV and no company. */
export async function createUser(server: ServerProcess, role: Role): Promise<TestUser> {
  const testUser = await signInUser(server, generatePhoneNumber());
  const user = await readData(testUser.api.PATCH('/me', { body: { roles: [role] } }));
  return { ...testUser, session: { ...testUser.session, user } };
}

export async function createSeeker(
  server: ServerProcess,
  profile: Partial<SeekerProfile> = {},
): Promise<TestUser> {
  const seeker = await createUser(server, 'seeker');
  await seeker.api.PUT('/me/profile', {
    body: {
      full_name: 'Elira Hoxha',
      city_id: CITY_IDS.tirana,
      experiences: [],
      skills: [],
      languages: [],
      desired_trades: [],
      desired_types: [],
      ...profile,
    },
  });
  return seeker;
}

export async function createEmployer(
  server: ServerProcess,
  company: Partial<CompanyInput> = {},
): Promise<TestEmployer> {
  const employer = await createUser(server, 'employer');
  const body = {
    name: 'Kafe Era',
    trade_id: TRADE_IDS.barista,
    city_id: CITY_IDS.tirana,
    about: 'Kafene lagjeje me ekip të vogël dhe klientë të rregullt.',
    ...company,
  };
  return { ...employer, company: await readData(employer.api.PUT('/me/company', { body })) };
}
