function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

// A modal <dialog> is in the browser's top layer, above every React Native modal.
function showDialog({ title, message, buttons }) {
  const dialog = createElement(
    'dialog',
    { className: 'confirmation', role: 'alertdialog', ariaLabel: title },
    [
      createElement('h2', { textContent: title }),
      createElement('p', { textContent: message }),
      createElement(
        'form',
        { method: 'dialog' },
        buttons.map(button => createElement('button', button)),
      ),
    ],
  );
  document.body.append(dialog);
  dialog.showModal();
  dialog.focus();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export const dialogs = {
  async confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    const answer = await showDialog({
      title,
      message,
      buttons: [
        { textContent: cancelLabel, value: 'cancel' },
        {
          textContent: confirmLabel,
          value: 'confirm',
          className: isDestructive ? 'destructive' : '',
        },
      ],
    });
    return answer === 'confirm';
  },
};

export async function showNotice(title, message) {
  await showDialog({ title, message, buttons: [{ textContent: 'OK' }] });
}
