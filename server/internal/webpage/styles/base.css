:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f6f7fa;
  --border: #e0e4ec;
  --text: #14171f;
  --text-muted: #5c6578;
  --on-accent: #ffffff;
  --accent: #2456d6;
  --accent-subtle: #e9effd;
  --info: #0a5a8a;
  --info-subtle: #e1f1fc;
  --success: #0a6247;
  --success-subtle: #daf5e8;
  --warning: #8a4308;
  --warning-subtle: #fdf0ce;
  --danger: #b01e28;
  --danger-subtle: #fde6e6;
  --neutral: #454d5e;
  --neutral-subtle: #e9ecf2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1016;
    --surface: #161a23;
    --border: #2a3140;
    --text: #f2f4f8;
    --text-muted: #9ba4b5;
    --on-accent: #0b1533;
    --accent: #7fa2ff;
    --accent-subtle: #1a2649;
    --info: #86d0fa;
    --info-subtle: #0b2c44;
    --success: #74e0b4;
    --success-subtle: #0a2e22;
    --warning: #f8ce62;
    --warning-subtle: #3a2606;
    --danger: #fba3a6;
    --danger-subtle: #421316;
    --neutral: #c6ccd9;
    --neutral-subtle: #232937;
  }
}

@font-face {
  font-family: Inter;
  font-weight: 400 700;
  font-display: swap;
  src: url('/static/inter.woff2') format('woff2');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.47 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: clamp(1.375rem, 6vw, 1.75rem);
  line-height: 1.22;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

strong {
  font-weight: 600;
}

a {
  color: var(--accent);
}

time,
.nowrap {
  white-space: nowrap;
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

a:active,
button:active {
  opacity: 0.65;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

main {
  flex: 1;
}

.container {
  width: 100%;
  max-width: 64rem;
  margin-inline: auto;
  padding-inline: 16px;
}

.stack,
.stack-small,
.stack-large {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.stack-small {
  gap: 4px;
}

.stack-large {
  gap: 24px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.spread {
  column-gap: 1.5rem;
  justify-content: space-between;
}

.grow {
  flex: 1;
}

.muted,
.caption {
  color: var(--text-muted);
}

.caption {
  font-size: 0.8125rem;
  line-height: 1.4;
}

.user-text {
  white-space: pre-line;
}
