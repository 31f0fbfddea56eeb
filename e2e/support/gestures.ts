/** Drags from the centre of `locator` by `deltaX` and `deltaY` pixels. */
export async function dragElement(locator, deltaX, deltaY) {
  const {mouse} = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(
    box.x + box.width / 2 + deltaX,
    box.y + box.height / 2 + deltaY,
    {steps: 20},
  );
  await mouse.up();
}
