import { createElement } from './createElement';

/** Resolves when the sheet closes. */
export function showShareSheet(url: string): Promise<void> {
  const sheet = createElement(
    'dialog',
    { className: 'system share-sheet', ariaLabel: 'System share sheet' },
    createElement('strong', { textContent: 'Share link' }),
    createElement('a', { href: url, target: '_blank', textContent: url }),
    createElement('button', {
      textContent: 'Done',
      onclick: () => sheet.close(),
    }),
  );
  document.body.append(sheet);
  sheet.showModal();
  return new Promise(resolve => {
    sheet.onclose = () => {
      sheet.remove();
      resolve();
    };
  });
}
