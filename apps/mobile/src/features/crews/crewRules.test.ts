import { describe, expect, it } from "@jest/globals";
import { QueryClient } from "@tanstack/react-query";
import fc from "fast-check";

import { buildMessage, CREW_ID } from "../../../test/crews";
import { buildChatRows } from "./chat/chatRows";
import { appendMessage, getHistoryKey, mergeMessages } from "./chat/history";
import { CREW_LIST_KEY, isListBehind } from "./crewList";
import { findLinkedCode, parseInviteCode } from "./invite/inviteCode";

describe("mergeMessages", () => {
  it("keeps the history consecutive whatever arrives", () => {
    const batches = fc.array(fc.array(fc.integer({ min: 1, max: 20 })));
    fc.assert(
      fc.property(batches, (numberBatches) => {
        const history = numberBatches.reduce(
          (merged, numbers) =>
            mergeMessages(
              merged,
              numbers.map((number) => buildMessage(number)),
            ),
          [buildMessage(10)],
        );

        const actual = history.map(({ sequenceNumber }) => sequenceNumber);
        expect(actual).toContain(10);
        expect(actual).toEqual(actual.map((_, index) => Math.min(...actual) + index));
      }),
    );
  });

  it("extends the history at both ends", () => {
    const expected = [1, 2, 3].map((number) => buildMessage(number));

    expect(mergeMessages([buildMessage(2)], [buildMessage(3), buildMessage(1)])).toEqual(expected);
  });

  it("keeps a message hidden when a stale copy arrives", () => {
    const expected = [buildMessage(1, { status: "hidden", text: "" })];

    expect(mergeMessages(expected, [buildMessage(1)])).toEqual(expected);
  });
});

function createQueryClient(key: readonly string[], data: unknown): QueryClient {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(key, data);
  return queryClient;
}

describe("appendMessage to a closed chat", () => {
  it.each([
    ["adds the next message", [1], 2, [1, 2]],
    ["ignores a message after a gap", [1], 3, [1]],
    ["ignores a message after a gap in an empty chat", [], 3, []],
  ])("%s", async (_, loadedNumbers: number[], sequenceNumber, expected: number[]) => {
    const key = getHistoryKey(CREW_ID);
    const history = loadedNumbers.map((number) => buildMessage(number));
    const queryClient = createQueryClient(key, history);

    await appendMessage({ api: null as never, queryClient }, buildMessage(sequenceNumber));

    expect(queryClient.getQueryData(key)).toEqual(expected.map((number) => buildMessage(number)));
  });
});

describe("isListBehind", () => {
  const crews = [{ id: CREW_ID, lastSequenceNumber: 1 }];

  it.each([
    [2, false],
    [3, true],
  ])("for message %i after message 1 is %s", (sequenceNumber, expected) => {
    const queryClient = createQueryClient(CREW_LIST_KEY, crews);

    expect(isListBehind(queryClient, buildMessage(sequenceNumber))).toBe(expected);
  });

  it("is true while the list is being fetched", () => {
    const queryClient = createQueryClient(CREW_LIST_KEY, crews);
    void queryClient.prefetchQuery({ queryKey: CREW_LIST_KEY, queryFn: async () => crews });

    expect(isListBehind(queryClient, buildMessage(2))).toBe(true);
  });
});

describe("buildChatRows", () => {
  it("starts a day at the rider's local midnight", () => {
    const history = [21, 22, 23].map((hour) =>
      buildMessage(hour, { sentAt: Date.UTC(2026, 5, 15, hour) }),
    );

    expect(buildChatRows(history, [], "Europe/Madrid")).toMatchObject([
      { newDayKey: "2026-06-15" },
      { newDayKey: "2026-06-16" },
      { newDayKey: null },
    ]);
  });

  it("groups one rider's consecutive messages", () => {
    const history = [buildMessage(1), buildMessage(2), buildMessage(3, { senderId: "teo" })];

    expect(buildChatRows(history, [], "UTC")).toMatchObject([
      { isGroupStart: true, isGroupEnd: false },
      { isGroupStart: false, isGroupEnd: true },
      { isGroupStart: true, isGroupEnd: true },
    ]);
  });

  it("omits a blocked rider's messages", () => {
    expect(buildChatRows([buildMessage(1, { status: "blocked" })], [], "UTC")).toEqual([]);
  });

  it("shows a message once when its acknowledgement was lost", () => {
    const message = buildMessage(1);

    expect(buildChatRows([message], [{ ...message, hasFailed: false }], "UTC")).toHaveLength(1);
  });
});

it.each([
  [" daw-n24 ", "DAWN24"],
  ["DAWN2", null],
  ["DAWN2O", null],
])("parses the typed code %j as %s", (text, expected) => {
  expect(parseInviteCode(text)).toBe(expected);
});

it.each([
  ["spindrift://join/dawn24", "DAWN24"],
  ["Join my crew: spindrift:///join/DAWN24\nOr enter the code.", "DAWN24"],
  ["spindrift://join/DAWN245", null],
  ["spindrift://oauth?code=DAWN24", null],
])("finds in %j the code %s", (text, expected) => {
  expect(findLinkedCode(text)).toBe(expected);
});
