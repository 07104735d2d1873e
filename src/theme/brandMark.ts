/** The frangipani mark in a 100 × 100 box. The app and the icon generator both draw it. */
export const brandMark = {
  petalPath: 'M50 51C36 42 30 24 37 11C41 4 51 1 58 6C70 16 65 39 50 51Z',
  centrePath: 'M50 52C44 47 43 37 47 31C49 28 53 28 55 31C58 37 56 47 50 52Z',
  petalAngles: [0, 72, 144, 216, 288],
} as const;
