import type { Sport } from "@spindrift/domain";

import { translate } from "../i18n/i18n";
import type { StringKey } from "../i18n/strings";
import type { WatchData } from "../library/WatchData";
import {
  createLinkOption,
  listDeckOptions,
  listMenuOptions,
  listSetOptions,
  listTrickOptions,
} from "./rideOptions";
import { type Action, HOME_SCREEN, LIVE_SCREEN, type Option, type Screen } from "./screen";

function createOption(labelKey: StringKey, action: Action): Option {
  return { id: labelKey, label: translate(labelKey), action };
}

function createHomeOption(labelKey: StringKey): Option {
  return createOption(labelKey, { type: "show", screen: HOME_SCREEN });
}

function createStartOption(id: string, sport: Sport, shortlistIds: string[]): Option {
  return {
    id,
    label: translate(`sport.${sport}`),
    action: { type: "requestStart", setup: { sport, shortlistIds } },
  };
}

function listBluetoothOptions(data: WatchData): Option[] {
  const { peripheralState } = data.link.getState();
  if (peripheralState === "advertising") return [];
  const page = peripheralState === "off" ? "bluetooth" : "permissions";
  return [createOption("openSettings", { type: "openSettings", page })];
}

function listHomeOptions(data: WatchData): Option[] {
  if (!data.getAccountId()) return listBluetoothOptions(data);
  const { plans = [], sports = [] } = data.library.getRider() ?? {};
  const pendingCount = data.listPendingSessions().length;
  return [
    ...plans.map((plan) => ({
      ...createStartOption(plan.id, plan.sport, plan.trickIds),
      label: plan.name,
      heading: translate("home.plan", { sport: translate(`sport.${plan.sport}`) }),
      detail: translate("menu.trickCount", { count: plan.trickIds.length }),
    })),
    ...sports.map((sport) => ({
      ...createStartOption(sport, sport, data.listUpNextIds(sport)),
      heading: translate("home.freeRide"),
      detail: translate("home.upNext"),
    })),
    {
      ...createLinkOption("sync", translate("home.sync"), { name: "sync" }),
      detail: pendingCount > 0 ? translate("sync.pending", { count: pendingCount }) : undefined,
    },
    createLinkOption("unpair", translate("unpair.confirm"), { name: "unpair" }),
  ];
}

/** What the rider can choose on `screen`, in cursor order. */
export function listOptions(screen: Screen, data: WatchData): Option[] {
  switch (screen.name) {
    case "home":
      return listHomeOptions(data);
    case "pairRequest":
      return [
        createOption("pairRequest.accept", { type: "answerPairing", isAccepted: true }),
        createOption("pairRequest.decline", { type: "answerPairing", isAccepted: false }),
      ];
    case "sync":
      return [...listBluetoothOptions(data), createHomeOption("done")];
    case "subscription":
    case "saveFailed":
      return [createHomeOption("done")];
    case "unpair":
      return [
        createHomeOption("unpair.cancel"),
        { ...createOption("unpair.confirm", { type: "unpair" }), isDestructive: true },
      ];
    case "permission":
      return [
        createOption("permission.rideAnyway", { type: "start", setup: screen.setup }),
        createOption("openSettings", { type: "openSettings", page: "permissions" }),
        createHomeOption("back"),
      ];
    case "resume":
      return [
        createOption("resume.resume", { type: "resume" }),
        createOption("end.confirm", { type: "end" }),
      ];
    case "summary":
      return [createLinkOption("done", translate("done"), { name: "sync" })];
    case "live":
      return [];
    case "resultChoice":
      return [
        { ...createOption("result.landed", { type: "log", result: "landed" }), id: "landed" },
        createLinkOption("menu", translate("menu.title"), { name: "menu" }),
        { ...createOption("result.bailed", { type: "log", result: "bailed" }), id: "bailed" },
      ];
    case "menu":
      return listMenuOptions(data);
    case "decks":
      return listDeckOptions(data);
    case "sets":
      return listSetOptions(data, screen.deckId);
    case "tricks":
      return listTrickOptions(data, screen.deckId, screen.setId);
    case "end":
      return [
        { ...createOption("end.confirm", { type: "end" }), isDestructive: true },
        createLinkOption("back", translate("menu.keepRiding"), LIVE_SCREEN),
      ];
  }
}
