import { randomUUID } from "node:crypto";

import { expect, type Locator, type Page } from "@playwright/test";

import { createRider, type Rider } from "./riders";

export type Crew = { crewId: string; code: string };

export function createCrewmate(displayName: string): Promise<Rider> {
  return createRider({ preset: "beginner", displayName });
}

export async function createCrew(
  owner: Rider,
  members: Rider[] = [],
  name = "Dawn Raiders",
): Promise<Crew> {
  const crewId = randomUUID();
  await owner.api.PUT("/crews/{crewId}", { params: { path: { crewId } }, body: { name } });
  const { data } = await owner.api.GET("/crews");
  const code = data?.crews.find(({ id }) => id === crewId)?.inviteCode ?? "";
  for (const member of members) {
    const { error } = await member.api.POST("/crews/join", { body: { code } });
    expect(error).toBeUndefined();
  }
  return { crewId, code };
}

/** Sends a message as the rider's other phone would. */
export async function putMessage(sender: Rider, { crewId }: Crew, text: string): Promise<void> {
  const { error } = await sender.api.PUT("/crews/{crewId}/messages/{messageId}", {
    params: { path: { crewId, messageId: randomUUID() } },
    body: { text },
  });
  expect(error).toBeUndefined();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByLabel("Message", { exact: true }).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

/** The bubble of a message that the server has stored. */
export function getMessage(page: Page, text: string): Locator {
  return page.getByTestId("message-list").getByRole("button").getByText(text, { exact: true });
}
