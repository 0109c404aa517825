import {
  assignColumn,
  detectLayout,
  listMissingFields,
  matchColumns,
} from '../../../services/csv/columnMatching';

test.each([
  ['Name', 'snakes'],
  ['Name,Species,Weight', 'snakes'],
  ['Name,Species,Sex,Date,Weight,Notes', 'snakes'],
  ['Name,Species,Morph,Date,Weight', 'weights'],
  ['Snake,Date,Weight,Notes', 'weights'],
  ['Snake,Date fed', 'feedings'],
  ['Snake,Date,Prey,Weight', 'feedings'],
  ['Snake,Date,Result,Notes', 'feedings'],
  ['Timestamp,Temperature (°F),Relative humidity (%)', 'readings'],
  ['Snake,Shed date', 'sheds'],
  ['Snake,Date,Shed,Notes', 'sheds'],
  ['Date,Luna,Max', 'weights'],
  ['Date,Weight (g),Weight (oz)', 'weights'],
  ['Snake,Date,Quality,Notes', 'sheds'],
  ['record_type,snake_id,snake_name,date', 'export'],
])('the columns %s are a sheet of %s', (headerRow, expectedType) => {
  expect(detectLayout(headerRow.split(',')).sheetType).toBe(expectedType);
});

test.each([
  'WEIGHT',
  'Weight (g)',
  'weight_g',
  'weightKg',
  'Weight in oz',
  'Mass*',
])('%s is the weight column', header => {
  expect(matchColumns(['Date', header], 'weights').columns.grams).toBe(1);
});

test.each([
  ['Temp (cool side),Temp (warm side)', { coolC: 0, warmC: 1 }],
  ['Temp Hot,Temp Cold', { warmC: 0, coolC: 1 }],
  ['Temp (room),Date (dd/mm/yyyy)', { date: 1 }],
  ['Humidity (left),Humidity (right)', {}],
  ['Temp,Temp', {}],
])('the reading columns %s are matched as %j', (headerRow, expectedColumns) => {
  expect(matchColumns(headerRow.split(','), 'readings').columns).toEqual(
    expectedColumns,
  );
});

test('a name column is preferred to an id column', () => {
  expect(matchColumns(['ID', 'Name'], 'snakes').columns.name).toBe(1);
});

test('a sheet of readings needs a date and one value', () => {
  expect(listMissingFields(matchColumns(['Snake'], 'readings'))).toEqual([
    'date',
    'anyReading',
  ]);
});

test('assigning a field moves it from its earlier column', () => {
  const layout = matchColumns(['Weight', 'Date'], 'weights');

  expect(assignColumn(layout, 1, 'grams').columns).toEqual({ grams: 1 });
});
