import { importCsvText } from '../../support/csvFiles';

const importFeeding = (headers, cells) =>
  importCsvText(`Feeding date,${headers}\n2026-01-04,${cells}`);

test.each([
  ['Adult mice', { preyType: 'mouse', preyStage: 'adult', notes: '' }],
  ['Pinkie', { preyType: 'mouse', preyStage: 'pinky', notes: '' }],
  ['rat fuzzy', { preyType: 'rat', preyStage: 'fuzzy', notes: '' }],
  ['Quail', { preyType: 'other', preyStage: 'other', notes: 'Quail' }],
  ['ASF hopper', { preyType: 'other', notes: 'ASF hopper' }],
  ['2 hopper mice', { preyCount: 2 }],
  ['rat x3', { preyCount: 3 }],
  ['10 g mice', { preyCount: 1, notes: '10 g mice' }],
  ['refused', { outcome: 'refused' }],
  ['2 pinky', { preyType: 'mouse', preyCount: 2 }],
  ['2 fuzzy mouse', { preyCount: 2 }],
  ['two pinkies', { preyType: 'mouse', preyCount: 2 }],
  ['Pinky x2 f/t', { preyType: 'mouse', preyCount: 2 }],
  ['12 x pinky', { preyCount: 12 }],
  ['10 - 15g mice', { preyCount: 1, preyGrams: null }],
  ['20 gr mice', { preyCount: 1, preyGrams: 20 }],
  ['4 wk rats', { preyCount: 1, preyGrams: null }],
  ['2 x 30g rats', { preyCount: 2, preyGrams: 30 }],
  ['Weaned rat 30g', { preyType: 'rat', preyGrams: 30 }],
  ['F/T fuzzy', { preyType: 'mouse', preyStage: 'fuzzy' }],
  ['Frozen hopper', { preyType: 'mouse', preyStage: 'hopper' }],
  ['Mouse scented rat', { preyType: 'rat' }],
  ['1 rat + 1 mouse', { preyType: 'other', preyCount: 2 }],
])('the prey %s gives %j', async (cell, expectedFields) => {
  const { records } = await importFeeding('Prey', cell);

  expect(records.feedings).toMatchObject([expectedFields]);
});

test.each([
  ['Ate', 'Y', 'accepted'],
  ['Ate', 'Yes.', 'accepted'],
  ['Ate', 'ＮＯ', 'refused'],
  ['Outcome', 'Didn’t eat', 'refused'],
  ['Outcome', 'regurge', 'regurgitated'],
  ['Refused', 'yes', 'refused'],
  ['Refused', '', 'accepted'],
  ['Notes', 'Refused in blue', 'refused'],
  ['Notes', 'Ate after refusing twice', 'accepted'],
  ['Prey', 'Did not eat', 'refused'],
  ['Prey', 'Rat (rejected)', 'refused'],
  ['Prey,Notes', ',Refused', 'refused'],
  ['Notes', '"In blue, refused"', 'refused'],
  ['Notes', 'no strike refused', 'refused'],
  ['Notes', 'Refused like last week', 'refused'],
  ['Notes', 'Refused at first then ate', 'accepted'],
  ['Notes', 'Ate then regurgitated', 'regurgitated'],
  ['Notes', 'no signs of regurg', 'accepted'],
  ['Notes', 'refused last week', 'accepted'],
  ['Notes', 'didn’t take long', 'accepted'],
  ['Refused,Notes', ',Regurgitated next day', 'regurgitated'],
  ['Ate,Notes', 'Yes,Regurgitated next day', 'regurgitated'],
  ['Ate,Notes', 'Yes,watch for regurg', 'accepted'],
  ['Ate,Notes', 'No,ate two days later', 'refused'],
  ['Ate Y/N', 'N', 'refused'],
  ['Did it eat?', 'No', 'refused'],
  ['Accepted/Refused', 'Refused', 'refused'],
  ['Feeding Result', 'Refused', 'refused'],
  ['How it went', 'Refused', 'refused'],
  ['Outcome', 'Ate well', 'accepted'],
  ['Outcome', 'Refused - in shed', 'refused'],
  ['Outcome', 'No - in blue', 'refused'],
  ['Event', 'Refused', 'refused'],
  ['Event', 'Regurgitation', 'regurgitated'],
  ['Ate,Regurgitated', 'yes,x', 'regurgitated'],
])('%s: %s is %s', async (headers, cells, outcome) => {
  const { records } = await importFeeding(headers, cells);

  expect(records.feedings).toMatchObject([{ outcome }]);
});

test('without an outcome column, the review discloses "accepted"', async () => {
  const plan = await importFeeding('Prey', 'rat');

  expect(plan.assumptionCounts).toEqual({ accepted: 1 });
});

test('a blank outcome is not guessed', async () => {
  const plan = await importFeeding('Ate', '');

  expect(plan.skipReasons).toEqual(['2: “Ate” is empty.']);
});

test('an unknown outcome lists the words to use', async () => {
  const plan = await importFeeding('Ate', 'half');

  expect(plan.skipReasons).toEqual([
    '2: “half” in “Ate” isn’t recognized. Use one of: accepted, refused, regurgitated.',
  ]);
});

test('a row of another kind in a mixed log is not a feeding', async () => {
  const plan = await importFeeding('Event', 'Shed');

  expect(plan.skipReasons).toEqual(['2: This row is “Shed”, not a feeding.']);
});

test('notes over the limit are skipped, not cut', async () => {
  const plan = await importFeeding('Notes', 'a'.repeat(2001));

  expect(plan.skipReasons).toEqual([
    '2: The notes are longer than 2000 characters.',
  ]);
});

test.each([
  ['Food,Weight (g),Shed', ',640,', 'noMeal'],
  ['Food,Shed,Notes', ',Yes,stuck eye cap', 'noMeal'],
  ['Food', '-', 'noMeal'],
  ['Food', 'None', 'notOffered'],
  ['Food', 'Skipped', 'notOffered'],
  ['Food', 'In shed - not fed', 'notOffered'],
  ['Food,Ate', 'None,No', 'notOffered'],
  ['Food,Fed', ',No', 'notOffered'],
  ['Food,Type', ',Weight', 'otherEvent.feedings'],
  ['Food', 'R', 'unclearOutcome'],
  ['Food,Notes', 'rat,possible regurg', 'unclearOutcome'],
  ['Food,Notes', 'rat,"Refused, Atlas ate it"', 'unclearOutcome'],
  ['Ate,Notes', 'Yes,"In blue, refused"', 'unclearOutcome'],
  ['Food', '30 rat', 'unclearCount'],
])('%s: %s is skipped as %s', async (headers, cells, reason) => {
  const plan = await importFeeding(headers, cells);

  expect(plan.skippedRows).toMatchObject([{ key: `csv.rowErrors.${reason}` }]);
});

test.each([
  ['Amount (g)', '45', { preyCount: 1, preyGrams: 45 }],
  ['Amount', '45g', { preyCount: 1, preyGrams: 45 }],
  ['Amount', '2', { preyCount: 2, preyGrams: null }],
  ['Amount', '45', { preyCount: 1, preyGrams: null }],
  ['Amount,Unit', '3,g', { preyCount: 1, preyGrams: null }],
  ['Number', '17', { preyCount: 1 }],
  ['Prey weight', '30-40', { preyGrams: null, notes: '30-40' }],
  ['Outcome', 'Refused - in shed', { notes: 'Refused - in shed' }],
])(
  'beside the prey, %s: %s gives %j',
  async (headers, cells, expectedFields) => {
    const { records } = await importFeeding(`Food,${headers}`, `rat,${cells}`);

    expect(records.feedings).toMatchObject([expectedFields]);
  },
);
