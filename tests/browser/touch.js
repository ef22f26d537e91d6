/** Real touches, as Chromium gets them from a screen. A point is `[x, y]`. */
export async function touchOn(page) {
  const session = await page.context().newCDPSession(page);
  let fingers = [];
  const send = type =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([x, y], id) => ({ x, y, id })),
    });
  const touch = {
    down(...points) {
      fingers = points;
      return send('touchStart');
    },
    async moveTo(...points) {
      for (let stepsLeft = 6; stepsLeft > 0; stepsLeft--) {
        fingers = fingers.map((from, id) =>
          from.map((value, axis) => value + (points[id][axis] - value) / stepsLeft),
        );
        await send('touchMove');
      }
    },
    up() {
      fingers = [];
      return send('touchEnd');
    },
    async swipe(towards) {
      const [from, to] = towards === 'left' ? [280, 80] : [80, 280];
      await touch.down([from, 250]);
      await touch.moveTo([to, 255]);
      await touch.up();
    },
  };
  return touch;
}

export async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
}
