import { buildApplication } from '../../dev/testing/fixtures';
import type { ApplicationStatus } from '../api/schema';
import { listTargetStages } from './stageChanges';

it.each<[ApplicationStatus, string[]]>([
  ['applied', ['shortlisted', 'interview', 'hired', 'rejected']],
  ['shortlisted', ['interview', 'hired', 'rejected']],
  ['interview', ['hired', 'rejected']],
  ['hired', ['rejected']],
  ['rejected', []],
  ['withdrawn', []],
])('moves an application from %s to %j', (status, expected) => {
  expect(listTargetStages([buildApplication({ status })])).toEqual(expected);
});

it('only rejects a selection that includes a deleted user', () => {
  const applications = [buildApplication(), buildApplication({ seeker_name: undefined })];

  expect(listTargetStages(applications)).toEqual(['rejected']);
});

it('offers no stage for an empty selection', () => {
  expect(listTargetStages([])).toEqual([]);
});
