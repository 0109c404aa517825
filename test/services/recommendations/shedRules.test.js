import {
  buildOpenShed,
  buildShed,
  getDateDaysAgo,
  TODAY,
} from '../../builders';
import { listRecommendations } from '../../support/recommendations';

const listForSheds = (...sheds) => listRecommendations({ sheds });

test.each([
  [0, 'info'],
  [14, 'info'],
  [15, 'warn'],
])('a shed opened %d days ago is %s', (daysAgo, severity) => {
  const shed = buildOpenShed({ startDate: getDateDaysAgo(daysAgo) });

  expect(listForSheds(shed)).toMatchObject([
    { code: 'shedInProgress', severity },
  ]);
});

test('a complete shed gives no advice', () => {
  expect(listForSheds(buildShed())).toEqual([]);
});

test.each(['incomplete', 'stuck'])('a last shed that was %s warns', quality => {
  expect(listForSheds(buildShed({ quality }))).toMatchObject([
    { code: 'problemShed', severity: 'warn' },
  ]);
});

test('a resolved problem shed gives no advice', () => {
  expect(
    listForSheds(buildShed({ quality: 'stuck', resolvedDate: TODAY })),
  ).toEqual([]);
});

test('a later complete shed clears a problem shed', () => {
  const stuckShed = buildShed({
    startDate: getDateDaysAgo(60),
    endDate: getDateDaysAgo(50),
    quality: 'stuck',
  });

  expect(listForSheds(buildShed(), stuckShed)).toEqual([]);
});

test('a later open shed does not clear a problem shed', () => {
  const sheds = [
    buildOpenShed({ startDate: TODAY }),
    buildShed({ quality: 'stuck' }),
  ];

  expect(listForSheds(...sheds)).toMatchObject([
    { code: 'problemShed' },
    { code: 'shedInProgress' },
  ]);
});
