/** Pauses and vibrations in milliseconds. Landed and Bailed must differ through a wetsuit. */
export const VIBRATIONS = {
  landed: [0, 90, 70, 90],
  bailed: [0, 550],
  card: [0, 90, 70, 90, 70, 90, 70, 300],
  confirm: [0, 60],
  step: [0, 15],
  failure: [0, 400, 150, 400, 150, 400],
} satisfies Record<string, number[]>;
