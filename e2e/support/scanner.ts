import type { Page } from '@playwright/test';
import QRCode from 'qrcode';

export function createQrCodeImage(text: string): Promise<Buffer> {
  return QRCode.toBuffer(text, { scale: 8 });
}

/** Opens the scanner from the Search tab, in English. */
export async function openScanner(page: Page) {
  await page.getByRole('button', { name: 'Scan a seminar' }).click();
}

/** Hands a PNG to the open scanner, which decodes it like a camera frame. */
export async function scanImage(page: Page, buffer: Buffer) {
  await page
    .getByLabel('QR code image')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer });
}
