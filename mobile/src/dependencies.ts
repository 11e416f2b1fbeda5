import type { ComponentType } from 'react';

import type { Position } from './lib/position';

/** Small secrets, encrypted at rest. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type SqlValue = string | number | null;

/** Runs one SQLite statement and returns its rows, each as an array of column values. */
export type SqlExecutor = (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;

export interface PdfDocument {
  html: string;
  fileName: string;
  /** The page margin on iOS. Android reads it from the `@page` rule in `html`. */
  marginPt: number;
}

/** `blocked` means that the system shows no more prompts, so only its settings can grant it. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

/** The device position, in the foreground only. */
export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects when location services are off or report no position in time. */
  getPosition: () => Promise<Position>;
}

export interface PinMapProps {
  centre: Position;
  /** The least distance that the map shows across. */
  spanKm: number;
  pin: Position | null;
  /** Makes the map interactive. */
  onPinChange?: (pin: Position) => void;
}

/** The settings and device services that an entry point hands to the app. */
export interface Dependencies {
  apiUrl: string;
  secureStorage: SecureStorage;
  executeSql: SqlExecutor;
  location: LocationService;
  /** A map that fills its parent, or null on a device that cannot show one. */
  PinMap: ComponentType<PinMapProps> | null;
  /** Renders the document on A4 pages and opens the share sheet. */
  sharePdf: (document: PdfDocument) => Promise<void>;
}
