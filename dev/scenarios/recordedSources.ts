import { createSources } from '../../src/api/createSources';
import { BUILT_IN_SOURCES } from '../../src/config/sources';
import { SourceError } from '../../src/domain/sources/SourceError';
import type { Dependencies } from '../../src/types/dependencies.types';
import type { HttpClient } from '../../src/types/http.types';

const FILE_EXTENSIONS = ['xml', 'json', 'txt'];

const createRecordingClient = (filePrefix: string): HttpClient => ({
  fetchText: async () => {
    for (const extension of FILE_EXTENSIONS) {
      const response = await fetch(`${filePrefix}.${extension}`);
      if (response.ok) {
        return { status: 200, headers: {}, body: await response.text() };
      }
    }
    throw new SourceError('httpStatus', `No recording at ${filePrefix}`, 404);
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
    sources: BUILT_IN_SOURCES.flatMap(({ id }) =>
      createSources(createRecordingClient(`${directoryUrl}/${id}`)).filter(
        source => source.id === id,
      ),
    ),
  };
};
