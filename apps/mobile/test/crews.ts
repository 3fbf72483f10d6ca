import type { Schemas } from "../src/api/types";
import { createTestPhone, type TestPhone } from "./phone";

type Message = Schemas["Message"];

export const CREW_ID = "crew-1";

export function buildMessage(sequenceNumber: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequenceNumber}`,
    crewId: CREW_ID,
    sequenceNumber,
    senderId: "noor",
    senderName: "Noor",
    senderAvatarUrl: null,
    text: `Text ${sequenceNumber}`,
    status: "visible",
    sentAt: Date.UTC(2026, 5, 15, 12),
    ...overrides,
  };
}

/** A phone whose rider owns one crew. The API serves `messages`, to which a test may add. */
export function createCrewPhone(messages: Message[] = [], unreadCount = 0): TestPhone {
  const phone = createTestPhone();
  const crew: Schemas["CrewSummary"] = {
    id: CREW_ID,
    name: "Dawn Raiders",
    ownerId: phone.userId,
    inviteCode: "DAWN24",
    memberCount: 2,
    isMuted: false,
    joinedAt: 0,
    lastSequenceNumber: messages.length,
    unreadCount,
  };
  phone.api.handle("GET /crews", () => ({ crews: [crew] }));
  phone.api.handle("GET /blocks", () => ({ riders: [] }));
  phone.api.handle("GET /crews/{crewId}/messages", ({ query }) => ({
    messages: messages.slice(Number(query.get("after"))),
    hasMore: false,
  }));
  return phone;
}
