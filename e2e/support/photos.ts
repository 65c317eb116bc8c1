import { renderPhoto } from '../../dev/demo/media/render-media';

export async function createPhotoFiles(fileCount: number) {
  const buffer = Buffer.from(await renderPhoto('baitStation'));
  return Array.from({ length: fileCount }, (_, index) => ({
    name: `photo-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
}
