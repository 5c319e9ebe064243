import type { Locator } from '@playwright/test';

/** Drags `card` to the left by `distance` and keeps holding it. `page.mouse.up()` releases it. */
export async function swipeCard(card: Locator, distance: number) {
  const { mouse } = card.page();
  await card.hover();
  const { x, y, width, height } = (await card.boundingBox())!;
  const start = { x: x + width - 60, y: y + height / 2 };
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x - distance, start.y, { steps: 12 });
}
