import { type Computation, MAX_POINT_COUNT, runAtOnce, type TrackPoint } from "@spindrift/domain";

import { readBlock, writeBlock } from "./block";
import { DecodeError } from "./errors";
import { ByteReader, decodeZigzag, encodeZigzag, MAX_VARINT_SIZE, writeVarint } from "./varint";

const NULL_CODE = 0;

type Column = {
  field: keyof TrackPoint;
  /** Stored units per unit of the field. */
  scale: number;
  /** Whether the prediction extrapolates the previous step, or repeats the previous value. */
  isLinear: boolean;
};

const COLUMNS: Column[] = [
  { field: "t", scale: 1, isLinear: true },
  { field: "lat", scale: 1e6, isLinear: true },
  { field: "lon", scale: 1e6, isLinear: true },
  { field: "speed", scale: 100, isLinear: false },
  { field: "accuracyM", scale: 10, isLinear: false },
  { field: "hr", scale: 1, isLinear: false },
];

class Predictor {
  prediction = 0;
  private previous: number | null = null;

  constructor(private readonly isLinear: boolean) {}

  update(value: number): void {
    const step = this.isLinear && this.previous !== null ? value - this.previous : 0;
    this.prediction = value + step;
    this.previous = value;
  }
}

function encodeColumn(track: TrackPoint[], { field, scale, isLinear }: Column): Uint8Array {
  const output: number[] = [];
  const predictor = new Predictor(isLinear);
  for (const point of track) {
    const value = point[field];
    if (value === null) {
      writeVarint(output, NULL_CODE);
      continue;
    }
    if (!Number.isFinite(value)) throw new RangeError(`${field} must be finite, got ${value}.`);
    const scaled = Math.round(value * scale);
    writeVarint(output, encodeZigzag(scaled - predictor.prediction) + 1);
    predictor.update(scaled);
  }
  return Uint8Array.from(output);
}

function decodeColumn(bytes: Uint8Array, track: TrackPoint[], column: Column): void {
  const reader = new ByteReader(bytes);
  const predictor = new Predictor(column.isLinear);
  for (const point of track) {
    const code = reader.readVarint();
    if (code === NULL_CODE) {
      if (column.field === "t") throw new DecodeError("A track point has no time.");
      continue;
    }
    const scaled = predictor.prediction + decodeZigzag(code - 1);
    point[column.field] = scaled / column.scale;
    predictor.update(scaled);
  }
}

/** Keeps 1 ms, 1e-6 degrees, 0.01 m/s, 0.1 m of accuracy and 1 bpm. */
export function* encodeTrackIncrementally(track: TrackPoint[]): Computation<Uint8Array> {
  if (track.length > MAX_POINT_COUNT) {
    throw new RangeError(`track has ${track.length} points; the limit is ${MAX_POINT_COUNT}.`);
  }
  const output: number[] = [];
  writeVarint(output, track.length);
  for (const column of COLUMNS) {
    yield;
    const content = encodeColumn(track, column);
    yield;
    writeBlock(output, content);
  }
  return Uint8Array.from(output);
}

export function encodeTrack(track: TrackPoint[]): Uint8Array {
  return runAtOnce(encodeTrackIncrementally(track));
}

/** Throws DecodeError for malformed `bytes`. */
export function* decodeTrackIncrementally(bytes: Uint8Array): Computation<TrackPoint[]> {
  const reader = new ByteReader(bytes);
  const pointCount = reader.readVarint();
  if (pointCount > MAX_POINT_COUNT) {
    throw new DecodeError(`Point count ${pointCount} exceeds ${MAX_POINT_COUNT}.`);
  }
  const blocks: { column: Column; content: Uint8Array }[] = [];
  for (const column of COLUMNS) {
    blocks.push({ column, content: readBlock(reader, pointCount * MAX_VARINT_SIZE) });
    yield;
  }
  const track = Array.from(
    { length: pointCount },
    (): TrackPoint => ({ t: 0, lat: null, lon: null, speed: null, accuracyM: null, hr: null }),
  );
  for (const { column, content } of blocks) {
    yield;
    decodeColumn(content, track, column);
  }
  return track;
}

export function decodeTrack(bytes: Uint8Array): TrackPoint[] {
  return runAtOnce(decodeTrackIncrementally(bytes));
}
