import { createMemoryStorage } from '../../../../dev/fakes/memoryStorage';
import {
  CorruptValueError,
  readChunkedValue,
  writeChunkedValues,
} from '../../../../src/store/persistence/chunkedStorage';

const storeValue = async (value: string) => {
  const storage = createMemoryStorage();
  await writeChunkedValues(storage, { notes: value });
  return storage;
};

it('keeps each chunk of three-byte characters within 500 KB', async () => {
  const { entries } = await storeValue('震'.repeat(600_000));

  expect(
    Math.max(
      ...Array.from(entries.values(), value => Buffer.byteLength(value)),
    ),
  ).toBeLessThanOrEqual(500_000);
});

it('reads a value back after each chunk has been encoded as UTF-8', async () => {
  const value = `x${'🌋'.repeat(200_000)}`;
  const storage = await storeValue(value);

  storage.entries.forEach((chunk, key) =>
    storage.entries.set(key, Buffer.from(chunk).toString()),
  );

  expect((await readChunkedValue(storage, 'notes')) === value).toBe(true);
});

it('removes the chunks of the previous value', async () => {
  const storage = await storeValue('x'.repeat(600_000));

  await writeChunkedValues(storage, { notes: 'short' });

  expect(Object.fromEntries(storage.entries)).toEqual({
    notes: 'notes/2/0',
    'notes/2/0': 'short',
  });
});

it('reports a missing chunk as corruption', async () => {
  const storage = await storeValue('x'.repeat(600_000));
  storage.entries.delete('notes/1/1');

  await expect(readChunkedValue(storage, 'notes')).rejects.toThrow(
    CorruptValueError,
  );
});
