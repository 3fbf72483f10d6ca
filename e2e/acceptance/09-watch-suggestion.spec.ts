import { expect, test } from "../support/fixtures";
import { createMemberWithPlan, pairWatch, setWatchLink } from "../support/watch";

test("after two bails on one trick, the watch suggests a landed trick of its set", async ({
  openPhone,
}) => {
  const rider = await createMemberWithPlan(["kite-back-roll-to-toeside"], ["kite-back-roll"]);
  const phone = await openPhone(rider);
  const watch = await pairWatch(phone);
  await setWatchLink(phone, { isInRange: false });
  await watch.holdKey();
  await watch.waitForLiveScreen();
  await watch.waitForText("Back roll to toeside");

  await watch.doubleClickKey();
  await watch.doubleClickKey();

  await watch.waitForText("Reset with");
  await expect(watch.face.getByRole("heading")).toHaveText("Back roll");
});
