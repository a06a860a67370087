@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Inter-Bold.woff2') format('woff2');
}

/* The values of the app's theme. */
:root {
  --surface: #ffffff;
  --surface-secondary: #f6f4f1;
  --border: #e7e3dd;
  --foreground: #171513;
  --foreground-muted: #6b645c;
  --accent-surface: #fff0e8;
  --accent-foreground: #c2410c;
  --photo: #ff7a3d;
  --video: #8b5cf6;
  --danger: #c62828;
}

@media (prefers-color-scheme: dark) {
  :root {
    --surface: #101114;
    --surface-secondary: #1b1d22;
    --border: #2b2e35;
    --foreground: #f4f4f5;
    --foreground-muted: #a3a8b3;
    --accent-surface: #2e1d14;
    --accent-foreground: #ff9a6b;
    --danger: #ff7b72;
  }
}
