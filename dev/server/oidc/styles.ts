export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #f1f4f7; --surface: #fff; --separator: #dde4eb; --outline: #7d8b99;
  --text: #121e29; --secondary: #495866; --brand: #143d5e; --on-brand: #fff; --tint: #143d5e17;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #1c1a17; --surface: #221f1c; --separator: #322e28; --outline: #756e62;
    --text: #ede9e3; --secondary: #a39d92; --brand: #dcb748; --on-brand: #1c1a17; --tint: #c9a22724;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 15px/1.4 system-ui, sans-serif; }
main { max-width: 440px; margin: auto; padding: 20px 16px; overflow-wrap: anywhere; }
main, .fields { display: grid; grid-template-columns: minmax(0, 1fr); gap: 14px; }
header, .row { display: flex; align-items: center; gap: 10px; }
h1 { flex: 1; font-size: 24px; }
p, small { color: var(--secondary); }
small { display: block; font-size: 13px; font-weight: 400; }
button, input { font: inherit; color: inherit; accent-color: var(--brand); }
button { min-height: 48px; padding: 0 16px; border: 0; border-radius: 12px; background: none; font-weight: 600; cursor: pointer; }
button:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
.tonal { background: var(--tint); color: var(--brand); }
.primary { flex: none; background: var(--brand); color: var(--on-brand); }
.accounts { overflow: hidden; border: 1px solid var(--separator); border-radius: 20px; background: var(--surface); }
.accounts button { width: 100%; padding: 8px 16px; border-radius: 0; outline-offset: -4px; text-align: start; }
.accounts button + button { border-top: 1px solid var(--separator); }
.accounts button:hover { background: var(--tint); }
.accounts button::after { content: ""; margin-left: auto; padding: 3px; border: solid var(--outline); border-width: 2px 2px 0 0; rotate: 45deg; }
.fields { gap: 6px; }
.fields label { color: var(--secondary); font-size: 14px; }
.fields .row { min-height: 44px; }
[type="email"] { flex: 1; min-width: 0; height: 48px; padding: 0 14px; border: 1px solid var(--outline); border-radius: 12px; background: var(--surface); font-size: 16px; }
[type="checkbox"] { width: 20px; height: 20px; }
`;
