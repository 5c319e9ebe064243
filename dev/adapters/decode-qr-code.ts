import jsQR from 'jsqr';

export async function decodeQrCode(
  source: ImageBitmapSource,
): Promise<string | undefined> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (context === null) {
    throw new Error('OffscreenCanvas provides no 2d context');
  }
  // Transparent pixels would otherwise read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height)?.data;
}
