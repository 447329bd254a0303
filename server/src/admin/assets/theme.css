@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url("Manrope_500Medium.ttf");
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url("Manrope_700Bold.ttf");
}

:root {
  color-scheme: light dark;
  --background: #f1f4f7;
  --surface: #ffffff;
  --separator: #e8edf2;
  --outline: #dde4eb;
  --card-outline: transparent;
  --field-outline: #7d8b99;
  --field-fill: #ffffff;
  --text-primary: #121e29;
  --text-secondary: #495866;
  --brand-text: #143d5e;
  --brand-tint: rgb(20 61 94 / 9%);
  --brand-fill: #143d5e;
  --action-fill: #ffc233;
  --on-action: #121e29;
  --summary: #143d5e;
  --summary-panel: rgb(255 255 255 / 13%);
  --on-summary: #ffffff;
  --on-summary-secondary: #d0d8df;
  --on-summary-selected: #ffffff;
  --success-text: #14683f;
  --success-tint: rgb(43 182 115 / 13%);
  --warning-text: #7d5200;
  --warning-tint: rgb(224 160 26 / 15%);
  --info-text: #22608f;
  --info-tint: rgb(59 130 196 / 12%);
  --error-text: #b3252a;
  --error-tint: rgb(229 72 77 / 11%);
  --shadow: 0 6px 18px rgb(20 61 94 / 8%), 0 1px 2px rgb(20 61 94 / 5%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1c1a17;
    --surface: #221f1c;
    --separator: #2a2622;
    --outline: #322e28;
    --card-outline: #322e28;
    --field-outline: #756e62;
    --field-fill: #1c1a17;
    --text-primary: #ede9e3;
    --text-secondary: #a39d92;
    --brand-text: #dcb748;
    --brand-tint: rgb(201 162 39 / 14%);
    --brand-fill: #c9a227;
    --action-fill: #c9a227;
    --on-action: #1c1a17;
    --summary: #221f1c;
    --summary-panel: #2a2622;
    --on-summary: #ede9e3;
    --on-summary-secondary: #a39d92;
    --on-summary-selected: #dcb748;
    --success-text: #3ddc97;
    --success-tint: rgb(61 220 151 / 14%);
    --warning-text: #f0b545;
    --warning-tint: rgb(240 181 69 / 14%);
    --info-text: #8cc3ec;
    --info-tint: rgb(124 184 230 / 14%);
    --error-text: #ff8f8f;
    --error-tint: rgb(255 122 122 / 14%);
    --shadow: none;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    500 0.9375rem/1.4 Manrope,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  accent-color: var(--brand-fill);
}

h1 {
  font-size: 1.75rem;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1.0625rem;
}

small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

a {
  color: var(--brand-text);
}

:focus-visible {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}

.secondary {
  color: var(--text-secondary);
}
