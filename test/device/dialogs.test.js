import { Alert } from 'react-native';
import { confirm } from '../../device/dialogs';

function openDialog(overrides) {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = confirm({
    title: 'Delete Ember?',
    message: 'Its records are deleted too.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    ...overrides,
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  const findButton = label => buttons.find(button => button.text === label);
  return { result, findButton, options };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  const { result, findButton } = openDialog();

  findButton(label).onPress();

  expect(await result).toBe(expected);
});

test('dismissing the Android dialog resolves to false', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBe(false);
});

test('a destructive confirmation has the destructive style', () => {
  const { findButton } = openDialog({ isDestructive: true });

  expect(findButton('Delete').style).toBe('destructive');
});
