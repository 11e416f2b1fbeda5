import { format } from 'node:util';

let unexpectedMessages: string[] = [];

function recordMessage(...parameters: unknown[]): void {
  unexpectedMessages.push(format(...parameters));
}

// A test that expects a message replaces the implementation through `jest.spyOn`.
beforeEach(() => {
  // A query can still update the previous test's tree between the end of that test and its unmount.
  unexpectedMessages = [];
  jest.spyOn(console, 'error').mockReset().mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockReset().mockImplementation(recordMessage);
});

afterEach(() => {
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.join('\n\n')}`);
  }
});
