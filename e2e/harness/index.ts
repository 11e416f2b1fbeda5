export { expect } from '@playwright/test';

export { readData } from './apiClient';
export * from './applicants';
export * from './chat';
export * from './console';
export * from './control';
export { test } from './fixtures';
export * from './jobForm';
export * from './jobs';
export * from './locators';
export * from './media';
export * from './notifications';
export * from './referenceIds';
export * from './safety';
export type { ServerProcess } from './serverProcess';
export * from './settings';
export * from './signIn';
export * from './users';
