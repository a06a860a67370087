html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}
#app {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
  outline: none;
}

.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.cover {
  object-fit: cover;
}
.contain {
  object-fit: contain;
}
.camera {
  overflow: hidden;
  background: #000;
}
.camera img,
video {
  pointer-events: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}
/* The filter yields black on a light screen and white on a dark one. */
.status-bar {
  backdrop-filter: blur(12px) grayscale(1) contrast(100) invert(1);
  inset: 0 0 auto;
  height: var(--top-inset);
  mask-size: 100% 100%;
}
.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
  mix-blend-mode: difference;
}

.system {
  color-scheme: light dark;
  position: fixed;
  z-index: 100001;
  display: grid;
  box-sizing: border-box;
  border: 0;
  background: light-dark(#f2f2f7, #2c2c2e);
  color: light-dark(#000, #fff);
  font: 15px/20px Inter-Regular;
  text-align: start;
  overflow-wrap: anywhere;
}
.system strong {
  font-family: Inter-SemiBold;
}
.banner {
  top: calc(var(--top-inset) + 4px);
  left: 8px;
  width: calc(100% - 16px);
  padding: 14px 16px;
  border-radius: 22px;
  box-shadow: 0 8px 28px #0004;
}
.share-sheet {
  inset: auto 0 0;
  width: 100%;
  max-width: none;
  gap: 14px;
  padding: 22px 20px 44px;
  border-radius: 22px 22px 0 0;
}
.share-sheet::backdrop {
  background: #0006;
}
.share-sheet a {
  color: light-dark(#0057d9, #6cb2ff);
}
.share-sheet button {
  height: 48px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#fff, #48484a);
  font: 16px Inter-SemiBold;
}

.date-picker {
  position: relative;
  display: grid;
  grid-template-columns: 2fr 1fr 1.3fr;
  align-self: center;
  width: min(100%, 320px);
  color: #000;
  font: 21px/34px Inter-Regular;
  text-align: center;
}
.date-picker.dark {
  color: #fff;
}
.date-picker::before {
  content: '';
  position: absolute;
  inset: calc(50% - 17px) 0;
  border-radius: 8px;
  background: #7878802a;
}
.wheel {
  position: relative;
  cursor: pointer;
}
.wheel div {
  display: grid;
  place-content: center;
  height: calc(34px * var(--scale));
  scale: 1 var(--scale);
}
.wheel div::before {
  content: attr(data-label);
}
.wheel [data-distance='0'] {
  --scale: 1;
}
.wheel [data-distance='1'] {
  --scale: 0.92;
  opacity: 0.45;
}
.wheel [data-distance='2'] {
  --scale: 0.74;
  opacity: 0.28;
}
.wheel [data-distance='3'] {
  --scale: 0.46;
  opacity: 0.12;
}
.wheel select {
  position: absolute;
  inset: calc(50% - 17px) 0;
  opacity: 0;
}

/* Isolation keeps markers below the app's own controls. */
.map {
  isolation: isolate;
  background: #0a0f1e;
}
.map .maplibregl-map {
  height: 100%;
}
.map .maplibregl-marker-covered {
  visibility: hidden;
}
.map-attribution {
  position: absolute;
  left: 16px;
  color: #bbb;
  mix-blend-mode: difference;
  font: 10px/14px Inter-Regular;
  pointer-events: none;
}
.map-attribution::before {
  content: '© OpenStreetMap · Natural Earth · NASA';
}

/* A phone's multiline field starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}
