/**
 * A shot is `{ name, scenario?, fault?, prepare? }`. `prepare(page)` leads from
 * the first screen to the state to capture.
 */
const SHOTS = [
  ...require('./overviewShots'),
  ...require('./snakeFormShots'),
  ...require('./detailShots'),
  ...require('./logFormShots'),
  ...require('./feedingDayShots'),
  ...require('./settingsShots'),
  ...require('./transferShots'),
];

module.exports = { SHOTS };
