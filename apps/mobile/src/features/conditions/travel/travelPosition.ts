import { type Position, updateTravelPosition } from "@spindrift/domain";

import type { Database } from "../../../db/database";
import type { LocalQuery } from "../../../db/localQuery";
import {
  deleteLocalValue,
  findLocalValue,
  saveLocalValue,
} from "../../../repositories/localValues";

// The position is stored, so that a relaunch away from home shows the right forecast before a fix.
const VALUE_NAME = "travelPosition";

export const travelPositionQuery: LocalQuery<Position | null> = {
  key: [VALUE_NAME],
  tableNames: ["local_values"],
  read: (reader) => findLocalValue(reader, VALUE_NAME),
};

export async function recordTravelPosition(database: Database, current: Position): Promise<void> {
  const previous = await travelPositionQuery.read(database);
  const position = updateTravelPosition(previous, current);
  if (position !== previous) await saveLocalValue(database, VALUE_NAME, position);
}

export function deleteTravelPosition(database: Database): Promise<void> {
  return deleteLocalValue(database, VALUE_NAME);
}
