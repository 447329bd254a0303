import { expect, test } from "./support/fixtures";
import { getButton, openStore } from "./support/store-pages";

test("pages, pinches and pans photos in the viewer", async ({ staff, openApp }) => {
  const { api } = staff.salesperson;
  const store = await api.createStore();
  await api.addPhoto(store.id);
  await api.addPhoto(store.id);
  const page = await openApp(staff.salesperson, { hasTouch: true });
  const session = await page.context().newCDPSession(page);
  const photo = page.getByRole("img", { name: "Store photo" });

  /** Each array holds one x coordinate per finger. */
  async function dragFingers(startXs: number[], endXs: number[]) {
    const xsByType = { touchStart: startXs, touchMove: endXs, touchEnd: [] };
    for (const type of ["touchStart", "touchMove", "touchEnd"] as const) {
      const touchPoints = xsByType[type].map((x, id) => ({ id, x, y: 422 }));
      await session.send("Input.dispatchTouchEvent", { type, touchPoints });
    }
  }

  function expectPhotoBounds(x: number, width: number) {
    return expect
      .poll(() => photo.boundingBox())
      .toMatchObject({ x: expect.closeTo(x), width: expect.closeTo(width) });
  }

  await openStore(page, store.name);
  await getButton(page, "View photo 1").click();
  await expectPhotoBounds(0, 390);

  await dragFingers([350], [50]);
  await expect(page.getByText("Photo 2 of 2")).toBeVisible();
  await expectPhotoBounds(0, 390);

  await dragFingers([145, 245], [95, 295]);
  await expectPhotoBounds(-195, 780);

  // A drag of a zoomed photo stops at its edge, and does not change the page.
  await dragFingers([50], [350]);
  await expectPhotoBounds(0, 780);

  await page.mouse.dblclick(195, 422);
  await expectPhotoBounds(0, 390);

  await page.keyboard.press("Escape");
  await expect(photo).toBeHidden();
});
