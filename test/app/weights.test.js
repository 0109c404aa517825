import { screen } from '@testing-library/react-native';
import { fillFields, openSnake, pickDate, pressButton } from '../actions';
import { buildHistory, buildWeight, getDateDaysAgo } from '../builders';
import { renderApp } from '../renderApp';

const TWO_SNAKES = [
  buildHistory(),
  buildHistory({ snake: { id: 'snake-2', name: 'Monty' } }),
];

async function openWeightForm(histories, name = 'Ember') {
  const app = await renderApp({ histories });
  await openSnake(name, 'Weight');
  await pressButton('Log weight');
  return app;
}

test('a new weight is listed with its change', async () => {
  await openWeightForm([
    buildHistory({ weights: [buildWeight({ date: getDateDaysAgo(30) })] }),
  ]);

  fillFields({ Weight: '240' });
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^240 g/ })).toHaveTextContent(
    /\+40 g/,
  );
});

test('a thousands separator is an inline error', async () => {
  await openWeightForm([buildHistory()]);

  fillFields({ Weight: '1,250' });
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/thousands separator/);
});

test('"Save and next snake" carries the date over to the next snake', async () => {
  const { repository } = await openWeightForm(TWO_SNAKES);
  await pickDate('Date', new Date(2026, 5, 14));

  fillFields({ Weight: '240' });
  await pressButton('Save and next snake');
  fillFields({ Weight: '900' });
  await pressButton('Save');

  expect(repository.getSnapshot().records.weights).toMatchObject([
    { snakeId: 'snake-1', grams: 240, date: '2026-06-14' },
    { snakeId: 'snake-2', grams: 900, date: '2026-06-14' },
  ]);
});

test('the last snake has no next snake', async () => {
  await openWeightForm(TWO_SNAKES, 'Monty');

  expect(
    screen.queryByRole('button', { name: 'Save and next snake' }),
  ).toBeNull();
});

test('300 g and then 260 g give 2 chart points and critical weight-loss advice', async () => {
  const weights = [
    buildWeight({ grams: 260 }),
    buildWeight({ date: getDateDaysAgo(30), grams: 300 }),
  ];
  await renderApp({ histories: [buildHistory({ weights })] });

  await openSnake('Ember', 'Weight');

  expect(
    screen.getAllByTestId('chart-point', { includeHiddenElements: true }),
  ).toHaveLength(2);
  expect(screen.getByText('Weight loss')).toBeVisible();
  expect(screen.getByTestId('status-ring-critical')).toBeVisible();
});
