import { randomUUID } from "node:crypto";

import type { components, paths } from "@spindrift/mobile/src/api/schema.gen";
import createClient, { type Client } from "openapi-fetch";

import { apiUrl } from "./environment";

type Profile = components["schemas"]["Profile"];

type RiderOptions = {
  /** `new` has not been onboarded; the others come with demo data. */
  preset: "new" | "beginner" | "expert";
  displayName?: string;
  email?: string;
  isPaid?: boolean;
};

export type Rider = {
  email: string;
  token: string;
  profile: Profile;
  /** Calls the real server as this rider. */
  api: Client<paths>;
};

/** Calls a route that only the server's dev entry has: a POST with `body`, otherwise a GET. */
export async function callDevRoute<Result = void>(path: string, body?: unknown): Promise<Result> {
  const response = await fetch(`${apiUrl}${path}`, {
    method: body === undefined ? "GET" : "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${path} answered ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

export function createEmail(): string {
  return `rider-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createRider(options: RiderOptions): Promise<Rider> {
  const email = options.email ?? createEmail();
  const { token, profile } = await callDevRoute<Pick<Rider, "token" | "profile">>("/dev/riders", {
    ...options,
    email,
  });
  const api = createClient<paths>({
    baseUrl: apiUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
  return { email, token, profile, api };
}

export async function getMailedCode(email: string): Promise<string> {
  const { code } = await callDevRoute<{ code: string }>(
    `/dev/mail?${new URLSearchParams({ email })}`,
  );
  return code;
}
