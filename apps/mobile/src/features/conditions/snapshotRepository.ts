import { type ConditionsSnapshot, DAY_MS, mergeSnapshots, type Position } from "@spindrift/domain";

import type { Database, Reader } from "../../db/database";
import { findRow, saveRows, selectRows, type Table } from "../../db/table";

const RETENTION_MS = 7 * DAY_MS;

export type ForecastLocation = Position & { tideStationId: string | null };

export type StoredSnapshot = Position & { locationKey: string; snapshot: ConditionsSnapshot };

const snapshotTable: Table<StoredSnapshot> = {
  name: "snapshots",
  keyColumn: "locationKey",
  columns: { locationKey: "scalar", lat: "scalar", lon: "scalar", snapshot: "json" },
};

/** The server caches by 0.01 degrees, so a more exact position never leaves the phone. */
export function roundLocation({ lat, lon, tideStationId }: ForecastLocation): ForecastLocation {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100, tideStationId };
}

/** Snapshots are keyed by location, so a spot whose pin moves does not keep its old forecast. */
export function getLocationKey(location: ForecastLocation): string {
  const { lat, lon, tideStationId } = roundLocation(location);
  return [lat, lon, tideStationId].join();
}

export function listSnapshots(reader: Reader): Promise<StoredSnapshot[]> {
  return selectRows(reader, snapshotTable);
}

/** Also deletes the snapshots that are more than a week older than `latest`. */
export function saveSnapshot(
  database: Database,
  location: ForecastLocation,
  latest: ConditionsSnapshot,
): Promise<void> {
  const locationKey = getLocationKey(location);
  const { lat, lon } = roundLocation(location);
  return database.write(async (transaction) => {
    const previous = await findRow(transaction, snapshotTable, locationKey);
    const snapshot = previous ? mergeSnapshots(previous.snapshot, latest) : latest;
    await saveRows(transaction, snapshotTable, [{ locationKey, lat, lon, snapshot }]);
    await transaction.run("DELETE FROM snapshots WHERE snapshot ->> 'fetchedAt' < ?", [
      latest.fetchedAt - RETENTION_MS,
    ]);
  });
}
