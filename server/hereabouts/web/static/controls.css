.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 16px;
  background: var(--foreground);
  color: var(--surface);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  opacity: 0.88;
}

.button:active {
  opacity: 0.7;
}

.button-pill {
  min-height: 44px;
  padding: 8px 18px;
  border-radius: 999px;
  font-size: 0.875rem;
}

.button-secondary {
  background: var(--surface-secondary);
  color: var(--foreground);
}

.button-danger {
  background: var(--danger);
}

.document form {
  display: grid;
  gap: 16px;
  margin-block: 24px;
}

/* A field contains a label, an input, and optionally a .caption or a .field-error. */
.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 0.8125rem;
  font-weight: 600;
}

/* Below 16px, iOS zooms the page when an input gains focus. */
.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface-secondary);
  color: inherit;
  font: inherit;
  font-size: max(1rem, 16px);
}

.field input::placeholder {
  color: var(--foreground-muted);
}

.field input:focus-visible {
  outline-offset: -1px;
}

.field input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}
