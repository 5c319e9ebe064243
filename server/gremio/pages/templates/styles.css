:root {
  --page: #f1f3f1;
  --surface: #ffffff;
  --surface-muted: #f1f3f1;
  --border: #e0e4e1;
  --text: #101311;
  --text-secondary: #5c635e;
  --primary: #62c268;
  --on-primary: #06210b;
  --success: #1b7230;
  --success-background: #e6f5e7;
  --warning: #8a5300;
  --warning-background: #fff1d6;
  --danger: #b92020;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #000000;
    --surface: #1a1c1b;
    --surface-muted: #252826;
    --border: #303431;
    --text: #ffffff;
    --text-secondary: #a3aaa5;
    --success: #7bd481;
    --success-background: #14301a;
    --warning: #f5c15c;
    --warning-background: #382a0c;
    --danger: #ff8f8f;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 32rem;
  margin: 0 auto;
  padding: clamp(24px, 8vh, 72px) 16px 24px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 'Noto Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: center;
  margin-bottom: 24px;
  font-size: 1.375rem;
  font-weight: 700;
}

header svg {
  width: 44px;
  height: 44px;
}

main {
  padding: clamp(20px, 6vw, 36px);
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

main > :last-child {
  margin-bottom: 0;
}

h1 {
  margin: 0 0 8px;
  font-size: 1.375rem;
  line-height: 1.32;
}

h2 {
  margin: 24px 0 8px;
  font-size: 1.0625rem;
}

p,
ol,
ul {
  margin: 0 0 16px;
  color: var(--text-secondary);
}

ol,
ul {
  padding-left: 24px;
}

li + li {
  margin-top: 4px;
}

strong {
  color: var(--text);
}

a {
  color: var(--success);
}

:focus-visible {
  outline: 2px solid var(--success);
  outline-offset: 2px;
}

label {
  display: block;
  margin: 16px 0 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 2px solid transparent;
  border-radius: 12px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

.hint {
  margin: 8px 0 0;
  font-size: 0.8125rem;
}

.hint[role='alert'] {
  color: var(--danger);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  margin-top: 24px;
  padding: 8px 24px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover,
.button:active {
  filter: brightness(0.94);
}

.badge {
  display: block;
  width: 56px;
  height: 56px;
  margin-bottom: 16px;
  padding: 14px;
  border-radius: 50%;
  background: var(--success-background);
  fill: none;
  stroke: var(--success);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.badge.warning {
  background: var(--warning-background);
  stroke: var(--warning);
}

footer {
  margin-top: 24px;
  font-size: 0.8125rem;
  text-align: center;
}

footer p {
  margin: 0;
}

footer a {
  display: inline-block;
  padding: 12px 8px;
  color: var(--text-secondary);
}
