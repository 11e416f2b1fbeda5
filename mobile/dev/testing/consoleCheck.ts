import { format } from 'node:util';

const unexpectedMessages: string[] = [];

function recordMessage(...parameters: unknown[]): void {
  unexpectedMessages.push(format(...parameters));
}

// A test that expects a message replaces the implementation through `jest.spyOn`.
beforeEach(() => {
  jest.spyOn(console, 'error').mockReset().mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockReset().mockImplementation(recordMessage);
});

afterEach(() => {
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.splice(0).join('\n\n')}`);
  }
});
