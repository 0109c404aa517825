import { describeRecommendation } from '../../services/adviceText';
import { RECOMMENDATION_CODES } from '../../services/recommendationService';
import { PAUSE_REASONS } from '../../services/recordTypes';
import {
  buildOpenShed,
  buildReading,
  buildShed,
  getDateDaysAgo,
  getInstantDaysAgo,
  TODAY,
} from '../builders';
import { createTestFormatter } from '../support/createTestFormatter';
import {
  buildFeedingDaysAgo,
  buildFeedingPause,
  buildWeightDaysAgo,
  findRecommendation,
} from '../support/recommendations';

const SHED_SENTENCE = 'Refusal is common during shed; offer after it ends.';

const describeAdvice = (code, overrides, tempUnit = 'C') =>
  describeRecommendation(
    findRecommendation(code, overrides),
    createTestFormatter({ tempUnit, today: TODAY }),
  );
const withReading = values => ({ readings: [buildReading(values)] });

const EXAMPLES = {
  dangerousHeat: ['Dangerously hot', withReading({ warmC: 41 })],
  warmLow: ['Warm side too low', withReading({ warmC: 25 })],
  warmHigh: ['Warm side too high', withReading({ warmC: 33 })],
  coolLow: ['Cool side too low', withReading({ coolC: 20 })],
  coolHigh: ['Cool side too high', withReading({ coolC: 26 })],
  humidityLow: ['Humidity too low', withReading({ humidity: 30 })],
  humidityHigh: ['Humidity too high', withReading({ humidity: 70 })],
  noHabitat: ['Set up the habitat', { habitat: null }],
  weightLoss: [
    'Weight loss',
    { weights: [buildWeightDaysAgo(0, 260), buildWeightDaysAgo(10, 300)] },
  ],
  regurgitation: [
    'Meal regurgitated',
    { feedings: [buildFeedingDaysAgo(1, 'regurgitated')] },
  ],
  feedingOverdue: ['Feeding overdue', { feedings: [buildFeedingDaysAgo(9)] }],
  repeatedRefusals: [
    'Repeated refusals',
    {
      feedings: [0, 1, 2].map(daysAgo =>
        buildFeedingDaysAgo(daysAgo, 'refused'),
      ),
    },
  ],
  longTermWeightLoss: [
    'Gradual weight loss',
    { weights: [buildWeightDaysAgo(0, 260), buildWeightDaysAgo(90, 300)] },
  ],
  problemShed: ['Problem shed', { sheds: [buildShed({ quality: 'stuck' })] }],
  shedInProgress: ['Shedding in progress', { sheds: [buildOpenShed()] }],
  noReadings: ['Log a habitat reading', { readings: [] }],
  staleReadings: [
    'No recent readings',
    withReading({ takenAt: getInstantDaysAgo(9) }),
  ],
  feedingPaused: [
    'Feeding paused',
    { snake: { feedingPause: buildFeedingPause() } },
  ],
};
const getExampleFix = code => describeAdvice(code, EXAMPLES[code][1]).fix;

test.each(RECOMMENDATION_CODES)(
  '%s has a message and a filled-in fix',
  code => {
    const [expectedMessage, overrides] = EXAMPLES[code];

    const { message, fix } = describeAdvice(code, overrides);

    expect(message).toBe(expectedMessage);
    expect(fix).toMatch(/^[A-Z].*\.$/);
    expect(fix).not.toMatch(/{{|undefined|NaN|advice\.\w/);
  },
);

describe('habitat', () => {
  test('the fix names the value, its distance and its time', () => {
    expect(getExampleFix('warmLow')).toMatch(
      'It was 25 °C today at 08:00, 4 °C under the ideal.',
    );
  });

  test('the value and the distance are in the unit of the keeper', () => {
    expect(
      describeAdvice('warmLow', withReading({ warmC: 25 }), 'F').fix,
    ).toMatch('It was 77 °F today at 08:00, 7.2 °F under the ideal.');
  });

  test.each([
    [1, 'yesterday at 08:00'],
    [2, 'on 13 Jun'],
  ])('a value from %d days ago was measured %s', (daysAgo, expected) => {
    const overrides = withReading({
      warmC: 25,
      takenAt: getInstantDaysAgo(daysAgo),
    });

    expect(describeAdvice('warmLow', overrides).fix).toMatch(expected);
  });

  test.each([
    [39, '1 point under'],
    [30, '10 points under'],
  ])('a humidity of %d is %s', (humidity, expected) => {
    expect(
      describeAdvice('humidityLow', withReading({ humidity })).fix,
    ).toMatch(expected);
  });

  test.each([
    ['an open', buildOpenShed()],
    ['a problem', buildShed({ quality: 'incomplete' })],
  ])('high humidity helps %s shed', (_name, shed) => {
    const overrides = { ...withReading({ humidity: 70 }), sheds: [shed] };

    expect(describeAdvice('humidityHigh', overrides).fix).toMatch(
      /helps the shed now. Lower it/,
    );
  });

  test('dangerous heat names both sides and gives first aid', () => {
    expect(
      describeAdvice('dangerousHeat', withReading({ warmC: 41, coolC: 36 }))
        .fix,
    ).toMatch(
      /warm side was 41 °C.*cool side was 36 °C.*heat off.*room temperature.*water.*ice.*vet/,
    );
  });

  test('during brumation the distance is from the safe minimum', () => {
    const overrides = {
      ...withReading({ coolC: 5 }),
      snake: { feedingPause: buildFeedingPause({ reason: 'brumation' }) },
    };

    expect(describeAdvice('coolLow', overrides).fix).toMatch(
      '2 °C under the safe minimum',
    );
  });
});

describe('overdue feeding', () => {
  const describeOverdue = (mealDaysAgo, overrides) =>
    describeAdvice('feedingOverdue', {
      feedings: [buildFeedingDaysAgo(mealDaysAgo)],
      ...overrides,
    });

  test('says when the last meal was and to offer one', () => {
    expect(describeOverdue(9).fix).toBe(
      'The last meal was 9 days ago. Offer one today.',
    );
  });

  test('says so when no meal was ever accepted', () => {
    const feedings = [buildFeedingDaysAgo(9, 'refused')];

    expect(describeAdvice('feedingOverdue', { feedings }).fix).toMatch(
      'No meal has been accepted',
    );
  });

  test('in shed, up to twice the interval, the shed sentence is in the fix', () => {
    expect(describeOverdue(14, { sheds: [buildOpenShed()] })).toEqual({
      message: 'Feeding overdue',
      fix: expect.stringContaining(SHED_SENTENCE),
    });
  });

  test('in shed, past twice the interval, the shed sentence is the message', () => {
    expect(describeOverdue(15, { sheds: [buildOpenShed()] }).message).toBe(
      SHED_SENTENCE,
    );
  });

  test('after a refusal it names the date of the next offer', () => {
    const feedings = [
      buildFeedingDaysAgo(1, 'refused'),
      buildFeedingDaysAgo(9),
    ];

    expect(describeAdvice('feedingOverdue', { feedings }).fix).toMatch(
      'try again on 21 Jun',
    );
  });

  test('with a low warm side it says to restore the heat first', () => {
    const { fix } = describeOverdue(9, withReading({ warmC: 28 }));

    expect(fix).toMatch('Restore the heat first');
    expect(fix).not.toMatch('today');
  });

  test('when critical it says to weigh, never force-feed and call a vet', () => {
    expect(describeOverdue(15).fix).toMatch(/Weigh.*never force-feed.*vet if/);
  });
});

describe('regurgitation', () => {
  const getFix = (...daysAgoValues) =>
    describeAdvice('regurgitation', {
      feedings: daysAgoValues.map(daysAgo =>
        buildFeedingDaysAgo(daysAgo, 'regurgitated'),
      ),
    }).fix;

  test('during the rest it names the date of the next meal', () => {
    expect(getFix(1)).toMatch(/no food until 28 Jun.*Check the temperatures/);
  });

  test('after the rest it says to halve the meal', () => {
    expect(getFix(14)).toMatch('half the usual size');
  });

  test('when repeated it says to see a vet', () => {
    expect(getFix(1, 30)).toMatch('see a reptile vet');
  });
});

test('weight loss names both weights and the next step', () => {
  expect(getExampleFix('weightLoss')).toMatch(
    /300 g on 5 Jun to 260 g. Weigh again before a meal.*vet/,
  );
});

test('a problem shed says what to check and what never to do', () => {
  expect(getExampleFix('problemShed')).toMatch(
    /Raise the humidity.*damp hide.*eye caps and tail tip.*Never pull.*vet/,
  );
});

test('a long shed says that it is longer than usual', () => {
  const sheds = [buildOpenShed({ startDate: getDateDaysAgo(15) })];

  expect(describeAdvice('shedInProgress', { sheds }).fix).toMatch(
    'Day 16, which is longer than usual',
  );
});

test.each(PAUSE_REASONS)('a %s pause names its start date', reason => {
  const snake = { feedingPause: buildFeedingPause({ reason }) };

  expect(describeAdvice('feedingPaused', { snake }).fix).toMatch(
    'since 16 May',
  );
});

test('a long pause says how long it has lasted', () => {
  const feedingPause = buildFeedingPause({ startDate: getDateDaysAgo(121) });

  expect(
    describeAdvice('feedingPaused', { snake: { feedingPause } }).fix,
  ).toMatch('121 days');
});
