import { createCrew, createCrewmate, getMessage, sendMessage } from "../support/crews";
import { expect, test } from "../support/fixtures";
import { navigateTo } from "../support/phone";

test("a second member receives a chat message and a push notification", async ({ openPhone }) => {
  const [maya, noor] = await Promise.all([createCrewmate("Maya"), createCrewmate("Noor")]);
  const { crewId } = await createCrew(maya, [noor]);
  const [mayaPhone, noorPhone] = await Promise.all([openPhone(maya), openPhone(noor)]);
  await navigateTo(noorPhone, "Crew", { crewId });
  await Promise.all([
    noorPhone.waitForResponse((response) => response.url().endsWith("/push/device")),
    noorPhone.getByRole("button", { name: "Turn on" }).click(),
  ]);

  await navigateTo(mayaPhone, "Crew", { crewId });
  await sendMessage(mayaPhone, "Wind is on at Los Lances");

  await expect(getMessage(noorPhone, "Wind is on at Los Lances")).toBeVisible();
  await expect
    .poll(() => noorPhone.evaluate(() => window.spindrift.push.store.getState().notifications))
    .toMatchObject([{ crewId, title: "Dawn Raiders", body: "Maya: Wind is on at Los Lances" }]);
});
