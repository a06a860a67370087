:root {
  color-scheme: light dark;
  --card: light-dark(#fff, #1b1d22);
  --field: light-dark(#f6f4f1, #2b2e35);
  --muted: light-dark(#6b645c, #a3a8b3);
}
body {
  margin: 0;
  background: light-dark(#e9e7e3, #08090b);
  color: light-dark(#171513, #f4f4f5);
  font: 13px/18px Inter-Regular;
}
.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 20px;
}
iframe {
  border: 8px solid #24252a;
  border-radius: 54px;
  background: light-dark(#fff, #101114);
  box-shadow: 0 20px 60px #0003;
}
iframe[width='320'] {
  border-radius: 14px;
}
main {
  flex: 0 1 680px;
  columns: 2 300px;
  gap: 14px;
}
h1 {
  column-span: all;
  margin: 4px 0 14px;
  font: 24px/30px Inter-Bold;
}
h1 small {
  display: block;
  color: var(--muted);
  font: 13px/18px Inter-Regular;
}
h2 {
  margin: 0 0 2px;
  font: 15px/20px Inter-SemiBold;
}
section {
  display: grid;
  gap: 6px;
  margin-bottom: 14px;
  padding: 16px;
  border-radius: 18px;
  background: var(--card);
  break-inside: avoid;
}
label,
li {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
input,
select,
button {
  box-sizing: border-box;
  height: 30px;
  padding: 0 10px;
  border: 0;
  border-radius: 9px;
  background: var(--field);
  color: inherit;
  font: inherit;
}
input,
select {
  width: 172px;
}
input:invalid {
  outline: 2px solid #c62828;
}
button {
  flex: auto;
  font-family: Inter-Medium;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
.buttons {
  display: flex;
  gap: 6px;
}
.code {
  margin: 0;
  padding: 12px;
  border-radius: 12px;
  background: light-dark(#fff0e8, #2e1d14);
  color: light-dark(#c2410c, #ff9a6b);
  text-align: center;
}
output {
  display: block;
  font: 28px/36px Inter-Bold;
  letter-spacing: 4px;
  user-select: all;
}
ul {
  margin: 4px 0;
  padding: 0;
  line-height: 24px;
}
li code {
  font-family: Inter-Medium;
  user-select: all;
}
li span {
  color: var(--muted);
}
