import { createElement } from './createElement';

const BANNER_DURATION_MS = 8000;

interface BannerContent {
  title: string;
  body: string;
  onPress?(): void;
}

export function hideBanner(): void {
  document.querySelector('.banner')?.remove();
}

export function showBanner({ title, body, onPress }: BannerContent): void {
  hideBanner();
  const banner = createElement(
    'button',
    {
      className: 'system banner',
      onclick() {
        hideBanner();
        onPress?.();
      },
    },
    createElement('strong', { textContent: title }),
    createElement('span', { textContent: body }),
  );
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
