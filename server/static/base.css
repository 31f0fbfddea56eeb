@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('Inter-Regular.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('Inter-SemiBold.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('Inter-ExtraBold.woff2');
}

:root {
  color-scheme: dark;
  --text: #fff;
  --text-secondary: rgb(255 255 255 / 72%);
  --violet: #c58bff;
  --rose: #ff5e87;
  --amber: #ffb547;
  --glass: rgb(255 255 255 / 8%);
  --glass-edge: inset 0 1px rgb(255 255 255 / 16%);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100dvh;
  margin: auto;
  padding: 16px;
  background: #000009;
  color: var(--text-secondary);
  font:
    0.9375rem/1.47 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 24px;
  padding: 16px 0 48px;
}

section,
form {
  display: grid;
  gap: 8px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 16px;
  font-size: 0.8125rem;
}

footer a {
  padding: 13px 0;
}

h1,
h2,
h3,
strong {
  color: var(--text);
  font-weight: 600;
}

h1 {
  font-size: 1.875rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}

h3 {
  font-size: 1rem;
  line-height: 1.375;
}

a {
  color: inherit;
  text-decoration: none;
}

a:hover,
button:hover {
  opacity: 0.8;
}

ul,
ol {
  list-style: none;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid rgb(255 255 255 / 40%);
  border-radius: 12px;
  background: var(--glass);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}

input[aria-invalid] {
  border-color: var(--rose);
}

.error {
  color: var(--rose);
}

.wash {
  position: absolute;
  z-index: -1;
  inset: 0;
  width: 100%;
  height: 480px;
  background: linear-gradient(currentColor, transparent);
  opacity: 0.4;
}

.wordmark {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text);
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

.card {
  padding: 16px;
  border-radius: 20px;
  background: var(--glass);
  box-shadow: var(--glass-edge);
}

.hero {
  display: grid;
  justify-items: center;
  gap: 4px;
  text-align: center;
}

.hero > img {
  margin-bottom: 12px;
}

.ghost {
  z-index: -1;
  width: 100%;
  height: 108px;
  margin-bottom: -32px;
  fill: rgb(255 255 255 / 10%);
  font-weight: 800;
  letter-spacing: -3px;
  text-anchor: middle;
}

.ghost + h1 {
  margin-top: 24px;
}

.actions {
  display: grid;
  gap: 8px;
  width: 100%;
  margin-top: 12px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 26px;
  background: var(--glass);
  box-shadow: var(--glass-edge);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  cursor: pointer;
}

.button:first-child {
  background: linear-gradient(90deg, #9333ea, #d92662);
}
