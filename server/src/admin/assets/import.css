progress {
  width: 100%;
  height: 24px;
}

.counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
  gap: 12px;
}

.counts > div {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--separator);
}

.counts dt {
  color: inherit;
  white-space: nowrap;
}

.counts dd {
  font-size: 1.5rem;
  font-weight: 700;
  white-space: nowrap;
}

:is(.counts > div, .chip).created {
  background: var(--success-tint);
  color: var(--success-text);
}

:is(.counts > div, .chip).updated {
  background: var(--info-tint);
  color: var(--info-text);
}

:is(.counts > div, .chip).invalid {
  background: var(--error-tint);
  color: var(--error-text);
}

.column-list {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}

/* The whole card toggles while it is closed. */
.column-choice summary {
  margin: -20px;
  padding: 20px;
  border-radius: 20px;
  cursor: pointer;
}

.column-choice[open] summary {
  margin-bottom: 0;
}

.table-title {
  margin-top: 8px;
}

.wide-table {
  overflow-x: auto;
  border-radius: 20px;
  box-shadow: var(--shadow);
  white-space: nowrap;
}

.wide-table .card {
  width: max-content;
  min-width: 100%;
}

.wide-table :is(th, td):not(:last-child),
.error-table :is(th, td):not(:last-child) {
  padding-right: 0;
}

.error-table td {
  vertical-align: top;
}

.error-table td:nth-child(-n + 2) {
  overflow-wrap: normal;
}

.error-table .wide-only {
  width: 25%;
}
