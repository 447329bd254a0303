.sidebar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 16px;
  background: var(--summary);
  color: var(--on-summary);
  box-shadow: 0 0 0 1px var(--card-outline);
}

.sidebar :focus-visible {
  outline-color: var(--action-fill);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.2;
}

:is(.brand, .account) small {
  color: var(--on-summary-secondary);
}

.sidebar nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 4px;
  order: 1;
  width: 100%;
}

.sidebar :is(a, button) {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--on-summary-secondary);
  font: inherit;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.sidebar :is(a:hover, button:hover, a[aria-current]) {
  background: var(--summary-panel);
  color: var(--on-summary-selected);
}

.sidebar a[aria-current] {
  font-weight: 700;
}

.account small {
  display: none;
  padding: 0 12px 4px;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 1;
  padding: 12px;
  border-radius: 12px;
  background: var(--surface);
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

main,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

main {
  width: 100%;
  max-width: 1080px;
  margin-inline: auto;
  padding: 24px 16px 32px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.back-link {
  justify-self: start;
  margin: -12px 0 -16px;
  padding: 12px 0;
  font-weight: 700;
  text-decoration: none;
}

.row,
.actions {
  display: flex;
  align-items: center;
  gap: 12px;
}

.spread {
  justify-content: space-between;
}

.actions {
  flex-wrap: wrap;
  gap: 8px;
}

.card {
  padding: 20px;
  border: 1px solid var(--card-outline);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.narrow {
  max-width: 640px;
}

.standalone {
  max-width: 440px;
  min-height: 100dvh;
  align-content: center;
}

.standalone .brand {
  margin: -21px -21px 4px;
  padding: 32px 20px;
  border: 1px solid var(--card-outline);
  border-radius: 20px 20px 0 0;
  background: var(--summary);
  color: var(--on-summary);
}

@media (width >= 56rem) {
  body:has(.sidebar) {
    display: grid;
    grid-template-columns: 14.5rem minmax(0, 1fr);
  }

  .sidebar {
    position: sticky;
    top: 0;
    flex-flow: column;
    align-items: stretch;
    gap: 24px;
    height: 100dvh;
    padding: 32px 16px 16px;
    overflow-y: auto;
  }

  .sidebar nav {
    flex: 1;
    flex-flow: column;
    gap: 4px;
    order: 0;
  }

  .account :is(small, button) {
    display: flex;
    width: 100%;
  }

  main:not(.standalone) {
    padding: 32px;
  }
}

@media (width >= 70rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 20rem;
    align-items: start;
  }
}
