.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--brand-tint);
  color: var(--brand-text);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.button:hover {
  box-shadow: inset 0 0 0 1px currentcolor;
}

.button:active {
  scale: 0.97;
}

.button.primary {
  background: var(--action-fill);
  color: var(--on-action);
}

.button.destructive {
  background: var(--error-tint);
  color: var(--error-text);
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.field-label {
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.field-error {
  color: var(--error-text);
  font-weight: 700;
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(15rem, 40%)), 1fr));
  gap: 16px;
}

input:not([type="checkbox"]),
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--field-outline);
  border-radius: 12px;
  background: var(--field-fill);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

.field > :focus-visible {
  outline-offset: -1px;
}

select {
  padding-right: 32px;
  appearance: none;
  background: var(--field-fill) url("chevron.svg") right 12px center / 16px no-repeat;
  text-overflow: ellipsis;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--text-secondary);
}

::file-selector-button {
  margin-right: 12px;
  padding: 4px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--brand-tint);
  color: var(--brand-text);
  font: inherit;
  font-weight: 700;
}

.field [aria-invalid="true"] {
  border-color: var(--error-text);
  outline-color: var(--error-text);
  box-shadow: 0 0 0 1px var(--error-text);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
}

.inline-form {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 8px;
}

.inline-form .field {
  flex: 1 1 7rem;
}

.inline-form .field:first-child {
  flex: 4 1 9rem;
}

[role="search"] .field:first-child {
  flex-basis: 18rem;
}

/* The margin equals a field's label and gap, which aligns the button with the inputs. */
.inline-form .button {
  min-height: 48px;
  margin-top: calc(0.8125rem * 1.4 + 4px);
}
