time {
  white-space: nowrap;
}

.chip {
  display: inline-block;
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--separator);
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1.35;
  white-space: nowrap;
}

.chip::first-letter {
  text-transform: uppercase;
}

.chip:is(.active, .approved, .imported, .done),
.notice {
  background: var(--success-tint);
  color: var(--success-text);
}

.chip:is(.pending, .edited, .locked) {
  background: var(--warning-tint);
  color: var(--warning-text);
}

.chip.returned {
  background: var(--info-tint);
  color: var(--info-text);
}

.chip:is(.rejected, .suspended),
.notice.error {
  background: var(--error-tint);
  color: var(--error-text);
}

.notice {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 16px;
}

.credentials {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 32px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--text-primary);
}

.credentials dd {
  font:
    700 1.125rem ui-monospace,
    monospace;
  user-select: all;
}

dt {
  color: var(--text-secondary);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 30%;
  background: var(--brand-tint);
  color: var(--brand-text);
  font-weight: 700;
  object-fit: cover;
}

.empty {
  justify-items: center;
  gap: 8px;
  padding-block: 48px;
  text-align: center;
}

.details > div,
.checklist li {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 0;
  border-top: 1px solid var(--separator);
}

:is(.details, .checklist) > :last-child {
  padding-bottom: 0;
}

.details dt {
  flex: none;
}

.details dd {
  font-weight: 700;
  text-align: right;
}

.checklist div {
  flex: 1;
}

.checklist,
.timeline {
  padding: 0;
  list-style: none;
}

.timeline li {
  padding-left: 12px;
  border-left: 3px solid var(--outline);
}

.note {
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--separator);
  white-space: pre-wrap;
}

.summary {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: 12px;
  padding: 16px;
  border-radius: 24px;
  background: var(--summary);
}

.summary a {
  padding: 12px 16px;
  border-radius: 16px;
  outline-color: var(--action-fill);
  background: var(--summary-panel);
  color: var(--on-summary);
  text-decoration: none;
}

.summary a:hover {
  box-shadow: 0 0 0 1px var(--on-summary-secondary);
}

.summary strong {
  display: block;
  font-size: 1.5rem;
}

.prose :is(h1, h2, h3) {
  font-size: 1.125rem;
}

.prose pre {
  white-space: pre-wrap;
}

.prose :is(pre, blockquote) {
  padding: 12px;
  border-radius: 12px;
  background: var(--separator);
}

.prose :is(th, td) {
  text-align: start;
}

.prose th {
  white-space: normal;
}

.unapproved {
  color: var(--warning-text);
  font-weight: 700;
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(7rem, 1fr));
  gap: 12px;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 4px;
  border-radius: 12px;
  background: var(--separator);
  object-fit: cover;
}

.value-change {
  white-space: pre-wrap;
}

.value-change :is(del, ins) {
  unicode-bidi: isolate;
}

.value-change del {
  color: var(--text-secondary);
}

.value-change ins {
  text-decoration: none;
}

.audit-list {
  padding-block: 4px;
  list-style: none;
}

.audit-list .value-change {
  white-space: normal;
}

.audit-list li {
  padding-block: 12px;
}

.audit-list li + li {
  border-top: 1px solid var(--separator);
}

.audit-list .audit-entry {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
  gap: 4px 24px;
}
