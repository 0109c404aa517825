/** Body color, band color and band dash pattern of the default avatar. */
export const GLYPH_COLORS = {
  'corn-snake': { body: '#E98A3C', band: '#B8402A', dashes: [9, 13] },
  'ball-python': { body: '#C79A52', band: '#4A3320', dashes: [11, 10] },
  'california-king-snake': {
    body: '#33302E',
    band: '#F2E9D2',
    dashes: [4, 12],
  },
  'boa-constrictor': { body: '#C4A484', band: '#7C3F2C', dashes: [8, 15] },
  'milk-snake': { body: '#CF4034', band: '#F5E6C4', dashes: [5, 13] },
  'western-hognose': { body: '#D5B678', band: '#8A6135', dashes: [6, 9] },
  'childrens-python': { body: '#A97B55', band: '#6B4630', dashes: [5, 8] },
  'carpet-python': { body: '#E0BE45', band: '#2E2B22', dashes: [9, 8] },
  'rosy-boa': { body: '#D9C3B0', band: '#B5654F', dashes: [16, 5] },
  'garter-snake': { body: '#55703F', band: '#E4DB85', dashes: [3, 8] },
  other: { body: '#709775', band: '#415D43', dashes: [7, 12] },
};

export const ILLUSTRATION_COLORS = {
  tongue: '#D9485F',
  eye: '#FFFFFF',
  pupil: '#131313',
  sun: '#F2C14E',
  leaf: '#709775',
  sand: '#CBB489',
};
