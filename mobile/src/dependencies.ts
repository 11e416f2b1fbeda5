import type { ComponentType } from 'react';

import type { MediaKind, NotificationPayload } from './api/schema';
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

export type PickSource = 'library' | 'camera';

export interface PickRequest {
  source: PickSource;
  kinds: MediaKind[];
  maxCount: number;
  /** Lets the user crop the photo. It requires a `maxCount` of 1. */
  shouldCropSquare: boolean;
}

/** A file in a cache that the system may clear. */
export type PickedAsset =
  | { kind: 'photo'; uri: string }
  | { kind: 'video'; uri: string; byteCount: number; durationMs: number | undefined };

/** The array is empty when the user cancels. */
export type PickResult = PickedAsset[] | 'denied';

export interface MediaPicker {
  pickAssets: (request: PickRequest) => Promise<PickResult>;
  /** Returns the URI of a JPEG copy whose longer side is at most 1600 px. */
  compressPhoto: (uri: string) => Promise<string>;
  /** Deletes a copy that `pickAssets` or `compressPhoto` left in the app's cache. */
  deleteCachedFile: (uri: string) => void;
}

/** One user's files that wait for an upload. They survive a restart and a cleared cache. */
export interface MediaDirectory {
  listFileNames: () => string[];
  /** The URI can change between launches, so store only `fileName`. */
  getFileUri: (fileName: string) => string;
  importFile: (sourceUri: string, fileName: string) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
}

export interface FileUpload {
  url: string;
  fileUri: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface FileUploadResponse {
  status: number;
  body: string;
}

/** Posts a multipart form whose `file` part is the file. Rejects only when no response arrives. */
export type FileUploader = (upload: FileUpload) => Promise<FileUploadResponse>;

export interface PdfDocument {
  html: string;
  fileName: string;
  /** The page margin on iOS. Android reads it from the `@page` rule in `html`. */
  marginPt: number;
}

/** `blocked` means that the system shows no more prompts, so only its settings can grant it. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

/** The device position, in the foreground only. */
export interface LocationService {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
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

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, in no time zone. */
  value: string;
  /** The earliest selectable day in the `date` mode. */
  minDate: string;
  onChange: (value: string) => void;
  /** Called when a picker that is a dialog closes. It must unmount the picker. */
  onClose: () => void;
}

/** What a notification carries, and a tap on it reports. */
export type NotificationData = { pushId: string; userId: string; payload: NotificationPayload };

export interface LocalNotification {
  /** A notification replaces a shown one with the same id. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

/** The system's notifications. */
export interface Notifier {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  /** Also reports the tap that launched the app, possibly twice. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => () => void;
}

/** The system's share sheet. Cancelling it is not an error. */
export interface ShareSheet {
  shareLink: (url: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Deletes the app's copies of the files that were shared, PDFs included. */
  deleteSharedFiles: () => Promise<void>;
}

export interface CrashReporter {
  reportError: (error: Error) => void;
  /** The id is the only personal value in a report. It is null while nobody is signed in. */
  setUserId: (userId: string | null) => void;
}

/** The settings and device services that an entry point hands to the app. */
export interface Dependencies {
  apiUrl: string;
  secureStorage: SecureStorage;
  executeSql: SqlExecutor;
  location: LocationService;
  /** A map that fills its parent, or null on a device that cannot show one. */
  PinMap: ComponentType<PinMapProps> | null;
  /** The system's picker, which is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  notifier: Notifier;
  mediaPicker: MediaPicker;
  openMediaDirectory: (userId: string) => Promise<MediaDirectory>;
  uploadFile: FileUploader;
  shareSheet: ShareSheet;
  crashReporter: CrashReporter;
  /** Renders the document on A4 pages and opens the share sheet. */
  sharePdf: (document: PdfDocument) => Promise<void>;
}
