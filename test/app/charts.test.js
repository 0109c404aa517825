import { screen } from '@testing-library/react-native';
import { fireAndSettle, openSnake, press } from '../actions';
import {
  buildHistory,
  buildReading,
  buildWeight,
  getDateDaysAgo,
  getInstantDaysAgo,
} from '../builders';
import { renderApp } from '../renderApp';

const getChart = () => screen.getByLabelText(/ chart/);
const listPoints = () => screen.queryAllByTestId('chart-point');

/** Returns the text that `element` draws; SVG text is not a Text element. */
const listSvgTexts = element =>
  element
    .findAll(node => node.type === 'RNSVGTSpan')
    .map(node => node.props.content);

function tapPoint(index) {
  const point = listPoints()[index];
  return fireAndSettle(point, 'responderGrant', {
    nativeEvent: { locationX: point.props.cx, locationY: point.props.cy },
    preventDefault: () => {},
  });
}

const buildWeightDaysAgo = (dayCount, grams = 200) =>
  buildWeight({ date: getDateDaysAgo(dayCount), grams });

async function openWeightTab(weights, snake) {
  await renderApp({ histories: [buildHistory({ snake, weights })] });
  await openSnake('Ember', 'Weight');
}

/** Opens the Habitat tab with one reading a day, the first of them today. */
async function openHabitatTab(readingFields, settings) {
  const readings = readingFields.map((fields, index) =>
    buildReading({ takenAt: getInstantDaysAgo(index), ...fields }),
  );
  await renderApp({ histories: [buildHistory({ readings })], settings });
  await openSnake();
}

describe('the weight chart', () => {
  const weightLoss = [buildWeightDaysAgo(0, 260), buildWeightDaysAgo(14, 300)];

  test.each([
    ['no weight', []],
    ['one weight', [buildWeight()]],
    ['two weights on one date', [buildWeight(), buildWeight()]],
  ])('asks for two weights when there is %s', async (_, weights) => {
    await openWeightTab(weights);

    expect(
      screen.getByText('Log two weights to see a trend'),
    ).toBeOnTheScreen();
  });

  test('draws two points for two weights', async () => {
    await openWeightTab(weightLoss);

    expect(listPoints()).toHaveLength(2);
  });

  test('draws one point for a date with two weights', async () => {
    await openWeightTab([buildWeightDaysAgo(0, 255), ...weightLoss]);

    expect(listPoints()).toHaveLength(2);
  });

  test('spaces weights on days 1, 2 and 100 by date', async () => {
    await openWeightTab(
      [0, 98, 99].map(dayCount => buildWeightDaysAgo(dayCount)),
    );

    const [firstX, secondX, lastX] = listPoints().map(point => point.props.cx);

    expect((secondX - firstX) / (lastX - firstX)).toBeCloseTo(1 / 99);
  });

  test('opens on the shortest range with two points', async () => {
    await openWeightTab(
      [0, 200, 400].map(dayCount => buildWeightDaysAgo(dayCount)),
    );

    expect(screen.getByRole('radio', { name: '1 year' })).toBeChecked();
  });

  test('All adds the older weights', async () => {
    await openWeightTab([...weightLoss, buildWeightDaysAgo(400)]);

    await press('radio', 'All');

    expect(listPoints()).toHaveLength(3);
  });

  test('says when the chosen range has too few weights', async () => {
    await openWeightTab([buildWeightDaysAgo(0), buildWeightDaysAgo(200)]);

    await press('radio', '3 months');

    expect(
      screen.getByText('Too few weights in the last 3 months'),
    ).toBeOnTheScreen();
  });

  test.each([
    [340, '+40 g since 1 Jun'],
    [260, '−40 g since 1 Jun'],
    [300, 'No change since 1 Jun'],
  ])('from 300 g to %i g reads "%s"', async (grams, label) => {
    await openWeightTab([
      buildWeightDaysAgo(0, grams),
      buildWeightDaysAgo(14, 300),
    ]);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('names the adult range of the species', async () => {
    await openWeightTab(weightLoss);

    expect(screen.getByText('Adults weigh 350–900 g')).toBeOnTheScreen();
  });

  test('names no adult range for a species without a guide', async () => {
    await openWeightTab(weightLoss, { speciesId: null });

    expect(screen.queryByText(/Adults weigh/)).toBeNull();
  });

  test('has a spoken summary', async () => {
    await openWeightTab(weightLoss);

    expect(getChart()).toHaveAccessibleName(
      'Weight chart, from 300 g on 1 Jun 2026 to 260 g on 15 Jun 2026. Lowest 260 g, highest 300 g.',
    );
  });

  test('shows the weight and date of a tapped point', async () => {
    await openWeightTab(weightLoss);

    await tapPoint(0);

    expect(listSvgTexts(screen.getByTestId('chart-tooltip'))).toEqual([
      '300 g',
      '1 Jun 2026',
    ]);
  });

  test('closes the tooltip when the range changes', async () => {
    await openWeightTab(weightLoss);
    await tapPoint(0);

    await press('radio', 'All');

    expect(screen.queryByTestId('chart-tooltip')).toBeNull();
  });
});

describe('the habitat trend', () => {
  test('is absent with one reading', async () => {
    await openHabitatTab([{}]);

    expect(screen.queryByLabelText('Trend to show')).toBeNull();
  });

  test('opens on the first parameter that has two values', async () => {
    await openHabitatTab([{ warmC: null }, {}]);

    expect(screen.getByRole('radio', { name: 'Cool' })).toBeChecked();
  });

  test('switches to the chosen parameter', async () => {
    await openHabitatTab([{ humidity: 55 }, { humidity: 45 }]);

    await press('radio', 'Humidity');

    expect(getChart()).toHaveAccessibleName(
      'Humidity chart of the last 2 readings. Lowest 45%, highest 55%, latest 55%.',
    );
  });

  test('says what to log for a parameter without a trend', async () => {
    await openHabitatTab([{ humidity: null }, {}]);

    await press('radio', 'Humidity');

    expect(
      screen.getByText('Log the humidity in two readings to see its trend.'),
    ).toBeOnTheScreen();
  });

  test.each(['C', 'F'])(
    'in °%s, the band spans the ideal range',
    async tempUnit => {
      await openHabitatTab([{ warmC: 32 }, { warmC: 29 }], { tempUnit });

      const [minPoint, maxPoint] = listPoints();
      const band = screen
        .getByTestId('chart-layer.referencebands')
        .findByType('RNSVGRect');

      expect(band.props.y).toBeCloseTo(maxPoint.props.cy);
      expect(band.props.y + band.props.height).toBeCloseTo(minPoint.props.cy);
    },
  );

  test('shows a tapped reading in °F', async () => {
    await openHabitatTab([{}, { warmC: 25 }], { tempUnit: 'F' });

    await tapPoint(0);

    expect(listSvgTexts(screen.getByTestId('chart-tooltip'))).toEqual([
      '77 °F',
      'Yesterday, 08:00',
    ]);
  });

  test('counts the readings in range among the last 30', async () => {
    await openHabitatTab([{}, { warmC: 25 }, ...Array(40).fill({})]);

    expect(screen.getByText('29 of the last 30 in range')).toBeOnTheScreen();
  });

  test('marks only the out-of-range readings on a dense line', async () => {
    await openHabitatTab([{}, { warmC: 25 }, ...Array(40).fill({})]);

    expect(listPoints()).toHaveLength(1);
  });
});
