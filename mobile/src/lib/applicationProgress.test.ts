import type { ApplicationEvent } from '../api/schema';
import { countReachedStages } from './applicationProgress';

it('counts a skipped stage as reached', () => {
  expect(countReachedStages({ stage: 'interview', events: [] })).toBe(3);
});

it('keeps the furthest stage of a rejected application', () => {
  const events: ApplicationEvent[] = [
    { kind: 'applied', occurred_at: '2027-01-10T09:00:00Z' },
    { kind: 'shortlisted', occurred_at: '2027-01-11T09:00:00Z' },
    { kind: 'rejected', occurred_at: '2027-01-12T09:00:00Z' },
  ];

  expect(countReachedStages({ stage: 'rejected', events })).toBe(2);
});
