import type { ErrorCode, Media, Problem } from '../../src/api/schema';
import type {
  Dependencies,
  FileUpload,
  FileUploadResponse,
  MediaDirectory,
} from '../../src/dependencies';

type MediaDependencies = Pick<Dependencies, 'mediaPicker' | 'openMediaDirectory' | 'uploadFile'>;

/** By default the user cancels the picker, and every upload succeeds. */
export function createFakeMediaDependencies(): MediaDependencies {
  const directoriesByUserId = new Map<string, MediaDirectory>();
  return {
    mediaPicker: {
      pickAssets: jest.fn(async () => []),
      compressPhoto: async (uri) => uri,
      deleteCachedFile: jest.fn(),
    },
    async openMediaDirectory(userId) {
      const directory = directoriesByUserId.get(userId) ?? createMemoryDirectory();
      directoriesByUserId.set(userId, directory);
      return directory;
    },
    uploadFile: jest.fn(acceptUpload),
  };
}

/** Responds with the picked file's name as the key: `file:///bar.jpg` gives `bar.jpg`. */
async function acceptUpload({ fileUri }: FileUpload): Promise<FileUploadResponse> {
  const key = fileUri.slice(fileUri.lastIndexOf('/') + 1);
  const media: Media = { key, kind: key.endsWith('.mp4') ? 'video' : 'photo' };
  return { status: 200, body: JSON.stringify(media) };
}

/** An upload that gets no response. */
export function waitForAbort({ signal }: FileUpload): Promise<FileUploadResponse> {
  return new Promise((_, reject) => signal.addEventListener('abort', reject));
}

export function buildUploadProblem(
  status: number,
  code: ErrorCode,
  details: Pick<Problem, 'retry_after_seconds'> = {},
): FileUploadResponse {
  const problem: Problem = { title: code, detail: code, status, code, ...details };
  return { status, body: JSON.stringify(problem) };
}

function createMemoryDirectory(): MediaDirectory {
  const urisByName = new Map<string, string>();
  return {
    listFileNames: () => [...urisByName.keys()],
    getFileUri: (fileName) => urisByName.get(fileName) ?? 'file:///missing',
    importFile: async (sourceUri, fileName) => void urisByName.set(fileName, sourceUri),
    deleteFile: async (fileName) => void urisByName.delete(fileName),
  };
}
