import type { Trick } from "@spindrift/domain";

export const COLUMN_COUNT = 3;

/** `column` runs from 0 to 2 in halves, so that a row of two cards can be centred. */
export type GraphNode = { trick: Trick; row: number; column: number };

/**
 * A prerequisite link. One that skips rows passes them along `lane`, a column coordinate from
 * -0.5 to 2.5 that is clear of their cards. The links of one source share a lane.
 */
export type GraphEdge = { source: GraphNode; target: GraphNode; lane: number | null };

export type GraphLayout = { nodes: GraphNode[]; edges: GraphEdge[]; rowCount: number };

type LaneUse = { lane: number; firstRow: number; lastRow: number };

const CENTRE_COLUMN = 1;
const LANES = [1, 0.5, 1.5, 0, 2, -0.5, 2.5];

/** The candidate columns of a row, left to right, indexed by its card count. */
const COLUMN_OPTIONS = [
  [],
  [[1], [0.5], [1.5], [0], [2]],
  [
    [0.5, 1.5],
    [0, 1],
    [1, 2],
    [0, 2],
  ],
  [[0, 1, 2]],
];

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function findCheapest<Option>(
  options: Option[],
  getCost: (option: Option) => number,
): Option | undefined {
  const costs = options.map(getCost);
  return options[costs.indexOf(Math.min(...costs))];
}

/** Groups `tricks` by the length of their longest prerequisite chain inside `tricks`. */
function splitIntoLayers(tricks: readonly Trick[]): Trick[][] {
  const remainingIds = new Set(tricks.map((trick) => trick.id));
  const layer = tricks.filter((trick) => !trick.prerequisiteIds.some((id) => remainingIds.has(id)));
  if (layer.length === 0) return [];
  return [layer, ...splitIntoLayers(tricks.filter((trick) => !layer.includes(trick)))];
}

/** Wraps a wide layer into even rows. Tricks with successors go last, next to those successors. */
function splitIntoRows(layer: Trick[], hasSuccessor: (trick: Trick) => boolean): Trick[][] {
  if (layer.length <= COLUMN_COUNT) return [layer];
  const queue = [...layer.filter((trick) => !hasSuccessor(trick)), ...layer.filter(hasSuccessor)];
  const rows: Trick[][] = [];
  for (let rowsLeft = Math.ceil(layer.length / COLUMN_COUNT); rowsLeft > 0; rowsLeft -= 1) {
    rows.push(queue.splice(0, Math.ceil(queue.length / rowsLeft)));
  }
  return rows;
}

/** Positions each trick of a row as near as possible to the mean column of its prerequisites. */
function positionRow(tricks: Trick[], row: number, nodesAbove: GraphNode[]): GraphNode[] {
  const targets = tricks
    .map((trick) => {
      const columns = nodesAbove
        .filter((node) => trick.prerequisiteIds.includes(node.trick.id))
        .map((node) => node.column);
      const column = columns.length > 0 ? sumValues(columns) / columns.length : CENTRE_COLUMN;
      return { trick, row, column };
    })
    .sort((first, second) => first.column - second.column);
  const columns = findCheapest(COLUMN_OPTIONS[tricks.length] ?? [], (option) =>
    sumValues(targets.map((target, index) => ((option[index] ?? 0) - target.column) ** 2)),
  );
  return targets.map((target, index) => ({ ...target, column: columns?.[index] ?? index }));
}

/** Chooses the card-free lane with the least sideways travel, preferring one that is not in use. */
function chooseLane(
  source: GraphNode,
  targets: GraphNode[],
  nodes: GraphNode[],
  laneUses: LaneUse[],
): LaneUse {
  const firstRow = source.row + 1;
  const lastRow = Math.max(...targets.map((target) => target.row)) - 1;
  const passedNodes = nodes.filter(({ row }) => row >= firstRow && row <= lastRow);
  const overlappingUses = laneUses.filter(
    (use) => use.firstRow <= lastRow && use.lastRow >= firstRow,
  );
  const clearLanes = LANES.filter((lane) =>
    passedNodes.every(({ column }) => Math.abs(column - lane) >= 0.5),
  );
  const unusedLanes = clearLanes.filter(
    (lane) => !overlappingUses.some((use) => use.lane === lane),
  );
  const lane = findCheapest(unusedLanes.length > 0 ? unusedLanes : clearLanes, (lane) =>
    sumValues([source, ...targets].map(({ column }) => Math.abs(column - lane))),
  );
  return { lane: lane ?? -0.5, firstRow, lastRow };
}

function routeEdges(nodes: GraphNode[]): GraphEdge[] {
  const laneUses: LaneUse[] = [];
  return nodes.flatMap((source) => {
    const targets = nodes.filter(({ trick }) => trick.prerequisiteIds.includes(source.trick.id));
    const farTargets = targets.filter((target) => target.row > source.row + 1);
    const use = farTargets.length > 0 ? chooseLane(source, farTargets, nodes, laneUses) : null;
    if (use) laneUses.push(use);
    return targets.map((target) => ({
      source,
      target,
      lane: use && farTargets.includes(target) ? use.lane : null,
    }));
  });
}

/** Lays out the tricks of one set, top down, so that every trick is below its prerequisites. */
export function computeGraphLayout(tricks: readonly Trick[]): GraphLayout {
  const hasSuccessor = (trick: Trick): boolean =>
    tricks.some((other) => other.prerequisiteIds.includes(trick.id));
  const rows = splitIntoLayers(tricks).flatMap((layer) => splitIntoRows(layer, hasSuccessor));
  const nodes: GraphNode[] = [];
  for (const [row, rowTricks] of rows.entries()) nodes.push(...positionRow(rowTricks, row, nodes));
  return { nodes, edges: routeEdges(nodes), rowCount: rows.length };
}
