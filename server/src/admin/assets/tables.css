.card:has(> table:only-child) {
  padding: 4px 0 0;
  overflow: hidden;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: left;
  white-space: nowrap;
}

th,
td {
  padding: 12px 20px;
}

tbody tr {
  border-top: 1px solid var(--separator);
}

.row-link {
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}

/* Extends the link over its whole row. */
.row-link::after {
  content: "";
  position: absolute;
  inset: 0;
}

tr:has(.row-link) {
  position: relative;
}

tr:has(.row-link):hover {
  background: var(--background);
}

.end {
  padding-left: 0;
  text-align: right;
}

.pager {
  justify-content: center;
}

@media (width < 44rem) {
  .wide-only {
    display: none;
  }
}
