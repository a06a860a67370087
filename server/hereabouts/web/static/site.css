* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 67rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--surface);
  color: var(--foreground);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
  -webkit-text-size-adjust: 100%;
}

main {
  flex: 1;
  width: 100%;
}

h1 {
  /* With large text on a narrow screen, a word must still fit on a line. */
  font-size: min(1.75rem, 14vw);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

a {
  color: inherit;
  text-underline-offset: 0.15em;
}

:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}

strong,
.strong {
  font-weight: 600;
}

.muted,
.caption,
.lead {
  color: var(--foreground-muted);
}

.caption {
  font-size: 0.8125rem;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: currentColor;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 16px;
  background: var(--accent-surface);
  color: var(--accent-foreground);
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 0;
}

.brand {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: -0.01em;
  text-decoration: none;
}

.brand .icon {
  width: 28px;
  height: 28px;
  margin-left: -3px;
  color: var(--photo);
}

.site-footer {
  padding: 32px 0 20px;
  color: var(--foreground-muted);
  font-size: 0.8125rem;
  text-align: center;
}

.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.site-footer a {
  padding: 13px 7px;
  text-decoration: none;
}

.site-footer a:hover {
  text-decoration: underline;
}

.site-footer p {
  font-size: 0.75rem;
}

/* Layout of a status page: an icon, a heading, one sentence and one action. */
.notice {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 32px 16px;
  text-align: center;
  text-wrap: balance;
}

.notice .icon-tile {
  width: 72px;
  height: 72px;
  margin-bottom: 12px;
  border-radius: 24px;
}

.notice .icon {
  width: 34px;
  height: 34px;
}

.notice .button {
  margin-top: 16px;
}

/* Layout of a page of text or a form. */
.document {
  max-width: 40rem;
  margin: 0 auto;
  padding-top: 20px;
  font-size: 1rem;
  line-height: 1.55;
}

.document > * + * {
  margin-top: 12px;
}

.document h2 {
  margin-top: 32px;
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.3;
  letter-spacing: -0.01em;
  scroll-margin-top: 24px;
}

.document ul {
  padding-left: 22px;
}

.document li + li {
  margin-top: 6px;
}

.document li::marker {
  color: var(--photo);
}

.lead {
  font-size: 1.0625rem;
}

.callout {
  margin-block: 24px;
  padding: 16px 18px;
  border-radius: 16px;
  background: var(--accent-surface);
}

.callout strong {
  color: var(--accent-foreground);
}

@media (min-width: 52rem) {
  body {
    padding: 0 32px;
  }
  h1 {
    font-size: 2.25rem;
  }
  .site-header {
    padding: 24px 0;
  }
}
