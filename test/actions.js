import { fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../components/tabRole';
import { advanceTime } from './renderApp';

// Keeper actions for whole-app tests. `name` is a string or a RegExp.

const SETTLE_MS = 20;

/** Fires an event on `element` and waits for the writes that it starts. */
export async function fireAndSettle(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await advanceTime(SETTLE_MS);
}

export const press = (role, name) =>
  fireAndSettle(screen.getByRole(role, { name }), 'press');

export const pressButton = name => press('button', name);

export const pressTab = name => press(TAB_ROLE, name);

/** Types into each field of `textsByLabel`. */
export function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Opens the date or time field `label` and selects the Date `instant`. */
export async function pickDate(label, instant) {
  await pressButton(new RegExp(`^${label}.*: `));
  await fireAndSettle(screen.getByTestId('date-picker'), 'select', instant);
}

/** Opens a snake from the Overview and, if given, its tab `tabName`. */
export async function openSnake(name = 'Ember', tabName) {
  await pressButton(new RegExp(`^${name}, `));
  if (tabName) {
    await pressTab(tabName);
  }
}

export async function chooseMenuItem(name) {
  await pressButton('More options');
  await pressButton(name);
}

/** Runs the accessibility action 'edit' or 'delete' of the log row `name`. */
export const runRowAction = (name, actionName) =>
  fireAndSettle(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
