import { randomUUID } from 'expo-crypto';

import type {
  Application,
  Company,
  CvSnapshot,
  EmployerJob,
  Interview,
  Job,
  JobCard,
  JobInput,
  SeekerProfile,
  Session,
  User,
} from '../../src/api/schema';
import type { Page } from '../../src/data/pagination';
import { DAY_MS } from '../../src/lib/timeZone';
import type { ApplicationPayload, JobPayload } from '../../src/outbox/types';

const JOB_DESCRIPTION = 'Kërkojmë kamarier për turnin e pasdites, gjashtë ditë në javë.';

/** The ISO timestamp `dayOffset` days from now. */
export function buildTimestamp(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString();
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, next_cursor: nextCursor };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    phone: '+355692123456',
    roles: ['seeker'],
    locale: 'en',
    notification_settings: { new_jobs: true, applications: true, messages: true },
    created_at: buildTimestamp(-30),
    ...overrides,
  };
}

export function buildSession(user: User = buildUser()): Session {
  return { token: randomUUID(), user };
}

export function buildCvSnapshot(overrides: Partial<CvSnapshot> = {}): CvSnapshot {
  return {
    full_name: 'Elira Hoxha',
    city_id: 1,
    experiences: [],
    skills: [],
    languages: [],
    ...overrides,
  };
}

export function buildSeekerProfile(overrides: Partial<SeekerProfile> = {}): SeekerProfile {
  return { ...buildCvSnapshot(), desired_trades: [], desired_types: [], ...overrides };
}

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: randomUUID(),
    owner_id: randomUUID(),
    name: 'Hotel Vala',
    trade_id: 5,
    city_id: 2,
    about: '',
    created_at: buildTimestamp(-30),
    hired_count: 0,
    ...overrides,
  };
}

export function buildJobInput(overrides: Partial<JobInput> = {}): JobPayload['input'] {
  return {
    title: 'Kamarier/e',
    trade_id: 1,
    type: 'full',
    city_id: 2,
    area: '',
    pay_min: 60_000,
    pay_max: 80_000,
    negotiable: false,
    description: JOB_DESCRIPTION,
    requirements: '',
    openings: 1,
    benefits: [],
    media_keys: [],
    ...overrides,
  };
}

export function buildJobCard(overrides: Partial<JobCard> = {}): JobCard {
  return {
    id: randomUUID(),
    title: 'Kamarier/e',
    trade_id: 1,
    type: 'full',
    city_id: 2,
    area: '',
    pay_min: 60_000,
    pay_max: 80_000,
    negotiable: false,
    benefits: [],
    state: 'open',
    published_at: buildTimestamp(-1),
    expires_at: buildTimestamp(29),
    company: { id: randomUUID(), name: 'Hotel Vala', replies_within_day: false },
    is_saved: false,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    ...buildJobCard(),
    employer_id: randomUUID(),
    description: JOB_DESCRIPTION,
    requirements: '',
    openings: 1,
    media: [],
    ...overrides,
  };
}

export function buildEmployerJob(overrides: Partial<EmployerJob> = {}): EmployerJob {
  return {
    id: randomUUID(),
    title: 'Kamarier/e',
    trade_id: 1,
    city_id: 2,
    state: 'open',
    openings: 1,
    expires_at: buildTimestamp(29),
    updated_at: buildTimestamp(-1),
    is_expiring: false,
    applicant_count: 0,
    new_applicant_count: 0,
    hired_count: 0,
    view_count: 0,
    ...overrides,
  };
}

export function buildApplication(overrides: Partial<Application> = {}): Application {
  const { job = buildJobCard(), stage = 'applied' } = overrides;
  const createdAt = buildTimestamp(-1);
  return {
    id: randomUUID(),
    job_id: job.id,
    job,
    seeker_id: randomUUID(),
    seeker_name: 'Elira Hoxha',
    note: '',
    stage,
    status: stage,
    cv_snapshot: buildCvSnapshot(),
    events: [{ kind: 'applied', occurred_at: createdAt }],
    created_at: createdAt,
    updated_at: createdAt,
    ...overrides,
  };
}

export function buildInterview(overrides: Partial<Interview> = {}): Interview {
  return {
    id: randomUUID(),
    starts_at: buildTimestamp(3),
    location: 'Te recepsioni, Plazh, Durrës',
    status: 'pending',
    ...overrides,
  };
}

export function buildApplicationPayload(
  overrides: Partial<ApplicationPayload> = {},
): ApplicationPayload {
  return { applicationId: randomUUID(), job: buildJobCard(), note: '', ...overrides };
}

export function buildJobPayload(overrides: Partial<JobPayload> = {}): JobPayload {
  return { jobId: randomUUID(), input: buildJobInput(), shouldPublish: true, ...overrides };
}
