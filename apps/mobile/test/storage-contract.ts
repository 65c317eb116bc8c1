/** The behavior that the native and the web storage adapters share. Jest and Vitest both run it. */
export function describeStorageContract({ describe, expect, it }, { keyValueStore, fileStore }) {
  describe('KeyValueStore', () => {
    it('returns values in key order, with null for a missing key', async () => {
      await keyValueStore.setItem('read/b', 'João 🦉');
      await keyValueStore.setItems([['read/a', '1']]);

      expect(await keyValueStore.getItems(['read/b', 'read/c', 'read/a'])).toEqual([
        'João 🦉',
        null,
        '1',
      ]);
      expect(await keyValueStore.getItem('read/c')).toBeNull();
    });

    it('lists the remaining keys of a prefix', async () => {
      expect(await keyValueStore.listKeys('list/')).toEqual([]);

      await keyValueStore.setItems(['list/a', 'list/é', 'listing/a'].map((key) => [key, '1']));
      await keyValueStore.removeItems(['list/a', 'list/missing']);

      expect(await keyValueStore.listKeys('list/')).toEqual(['list/é']);
    });

    it('accepts empty batches', async () => {
      await keyValueStore.setItems([]);
      await keyValueStore.removeItems([]);

      expect(await keyValueStore.getItems([])).toEqual([]);
    });
  });

  describe('FileStore', () => {
    it('replaces a file with the range of the given view', async () => {
      await fileStore.writeFile('replace/photo.jpg', Uint8Array.of(9, 9, 9));
      await fileStore.writeFile('replace/photo.jpg', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

      expect([...(await fileStore.readFile('replace/photo.jpg'))]).toEqual([2, 3]);
    });

    it('lists the files of one directory at any depth, with relative paths', async () => {
      await fileStore.writeFile('user/photos/a.jpg', Uint8Array.of(1, 2));
      await fileStore.writeFile('user2/photos/b.jpg', Uint8Array.of(1));

      const expectedFile = {
        path: 'user/photos/a.jpg',
        byteCount: 2,
        modifiedAtMs: expect.any(Number),
      };
      expect(await fileStore.listFiles('user')).toEqual([expectedFile]);
      expect(await fileStore.listFiles('user/')).toEqual([expectedFile]);
      expect(await fileStore.listFiles('missing')).toEqual([]);
    });

    it('has neither bytes nor a URI for a removed file', async () => {
      await fileStore.writeFile('remove/a.png', Uint8Array.of(1));
      expect(await fileStore.getFileUri('remove/a.png')).toMatch(/^(file|blob):/);

      await fileStore.removeFiles(['remove/a.png', 'remove/missing.png']);

      expect(await fileStore.readFile('remove/a.png')).toBeNull();
      expect(await fileStore.getFileUri('remove/a.png')).toBeNull();
    });
  });
}
