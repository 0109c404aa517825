import { screen } from '@testing-library/react-native';
import { findGuide } from '../../services/guideService';
import { chooseMenuItem, openSnake, pressButton, pressTab } from '../actions';
import { buildHistory } from '../builders';
import { renderApp } from '../renderApp';

async function openGuides(settings) {
  await renderApp({ settings });
  await pressTab('Guides');
}

async function openBallPythonGuide(settings) {
  await openGuides(settings);
  await pressButton(/^Ball python/);
}

describe('the list', () => {
  test('has the ten species in alphabetical order', async () => {
    await openGuides();

    const names = screen
      .getAllByText(/ (python|constrictor|snake|boa|hognose)$/)
      .map(text => text.props.children);

    expect(names).toEqual([
      'Ball python',
      'Boa constrictor',
      'California king snake',
      'Carpet python',
      'Children’s python',
      'Corn snake',
      'Garter snake',
      'Milk snake',
      'Rosy boa',
      'Western hognose',
    ]);
  });

  test.each([
    ['C', '30–33 °C · 50–70% · every 14 days'],
    ['F', '86–91.4 °F · 50–70% · every 14 days'],
  ])('summarizes a guide in °%s', async (tempUnit, summary) => {
    await openGuides({ tempUnit });

    expect(screen.getByText(summary)).toBeOnTheScreen();
  });
});

describe('a guide', () => {
  test('shows each of its figures', async () => {
    await openBallPythonGuide();

    for (const text of [
      'Python regius',
      '90–150 cm',
      '1,200–3,000 g',
      '20–30 years',
      '30–33 °C',
      '24–27 °C',
      '50–70%',
      '120 × 60 × 60 cm',
      'Every 7 days',
      'Every 21 days',
      /10–15%/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows each care note', async () => {
    await openBallPythonGuide();

    for (const note of findGuide('ball-python').notes.split('\n')) {
      expect(screen.getByText(note)).toBeOnTheScreen();
    }
  });

  test('shows no °C when the unit is °F', async () => {
    await openBallPythonGuide({ tempUnit: 'F' });

    expect(screen.getByText('75.2–80.6 °F')).toBeOnTheScreen();
    expect(screen.queryByText(/°C/)).toBeNull();
  });

  test('goes back to the list', async () => {
    await openBallPythonGuide();

    await pressButton('Back');

    expect(screen.queryByText('Care notes')).toBeNull();
  });

  test('opens from a snake of its species', async () => {
    await renderApp({ histories: [buildHistory()] });
    await openSnake();

    await chooseMenuItem('Species guide');

    expect(screen.getByText('Pantherophis guttatus')).toBeOnTheScreen();
  });
});
