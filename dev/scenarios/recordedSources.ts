import { decodeBody } from '../../src/api/decodeBody';
import { BUILT_IN_SOURCES } from '../../src/config/sources';
import { SourceError } from '../../src/domain/sources/SourceError';
import type { Dependencies } from '../../src/types/dependencies.types';
import type { HttpClient } from '../../src/types/http.types';
import { createAdapter, getRecordingFileName } from './recordings';

const createReplayClient = (fileUrl: string): HttpClient => ({
  fetchText: async () => {
    const response = await fetch(fileUrl);
    if (!response.ok) {
      throw new SourceError('httpStatus', `No recording at ${fileUrl}`, 404);
    }
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { status: 200, headers: {}, body: decodeBody(bytes) };
  },
});

/** Replays dev/recordings through the real adapters, with the clock at the recording time. */
export const loadRecordings = async (
  devServerUrl: string,
): Promise<Partial<Dependencies>> => {
  const directoryUrl = `${devServerUrl}/dev/recordings`;
  const manifest = await fetch(`${directoryUrl}/snapshot.json`);
  if (!manifest.ok) {
    throw new Error(
      'dev/recordings/snapshot.json is missing. Run: npm run sources:record -- dev/recordings',
    );
  }
  const clockOffsetMs =
    new Date((await manifest.json()).recordedAt).getTime() - Date.now();
  return {
    clock: { getNow: () => Date.now() + clockOffsetMs },
    sources: BUILT_IN_SOURCES.map(source =>
      createAdapter(
        source,
        createReplayClient(`${directoryUrl}/${getRecordingFileName(source)}`),
      ),
    ),
  };
};
