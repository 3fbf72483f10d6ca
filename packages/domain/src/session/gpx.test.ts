import fc from "fast-check";
import { expect, it } from "vitest";

import { createGpx } from "./gpx";

const startedAt = Date.parse("2025-08-24T21:00:00Z");
const point = { t: startedAt, lat: 36, lon: -5.6, speed: 8, accuracyM: 4, hr: 140 };
const session = { name: "Dawn", sport: "kite" as const, startedAt, track: [point], waypoints: [] };

it("writes the position, UTC time, heart rate and speed of a point", () => {
  expect(createGpx(session)).toContain(
    '<trkpt lat="36.0000000" lon="-5.6000000"><time>2025-08-24T21:00:00.000Z</time><extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>140</gpxtpx:hr><gpxtpx:speed>8.00</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions></trkpt>',
  );
});

it("omits points without a fix", () => {
  const track = [
    { ...point, lat: null, lon: null },
    { ...point, lat: 0, lon: 0 },
  ];
  expect(createGpx({ ...session, track })).not.toContain("<trkpt");
});

it("omits a heart-rate dropout", () => {
  const track = [{ ...point, hr: 0, speed: null }];
  expect(createGpx({ ...session, track })).not.toContain("<extensions>");
});

it("keeps coordinates inside the schema's decimal range", () => {
  const track = [{ ...point, lat: 1e-7, lon: 180 }];
  expect(createGpx({ ...session, track })).toContain('lat="0.0000001" lon="-180.0000000"');
});

it("writes waypoints before the track, as the schema requires", () => {
  const gpx = createGpx({
    ...session,
    waypoints: [{ lat: 36, lon: -5, at: startedAt, name: "Pop" }],
  });
  expect(gpx).toMatch(/<wpt .*<name>Pop<\/name><\/wpt>\n<trk>/);
});

it("escapes markup and drops characters that XML cannot hold", () => {
  expect(createGpx({ ...session, name: "A & <b>\u0007\ud800 🌊" })).toContain(
    "<name>A &amp; &lt;b&gt; 🌊</name>",
  );
});

it("has the same elements for every name", () => {
  const listTags = (name: string) => createGpx({ ...session, name }).match(/<[^>]*>/g);
  fc.assert(
    fc.property(fc.string(), (name) => {
      expect(listTags(name)).toEqual(listTags(""));
    }),
  );
});
