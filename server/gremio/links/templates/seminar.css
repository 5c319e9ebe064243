.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips span {
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--surface-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.chips .open {
  background: var(--success-background);
  color: var(--success);
}

.chips :is(.last_seat, .full, .past, .cancelled) {
  background: var(--warning-background);
  color: var(--warning);
}

h1 {
  hyphens: auto;
}

dl {
  margin: 16px 0 0;
  padding: 4px 16px 16px;
  border-radius: 12px;
  background: var(--surface-muted);
}

dt {
  margin-top: 12px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

dd {
  margin: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}

.hint {
  text-align: center;
}

.hint strong {
  white-space: nowrap;
}

.stores a {
  display: inline-block;
  padding: 12px 4px;
}

.multiline {
  white-space: pre-line;
}

.dates {
  border: 1px solid var(--border);
  border-radius: 12px;
}

.dates a {
  display: block;
  padding: 10px 16px;
  font-weight: 600;
  text-decoration: none;
}

.dates a + a {
  border-top: 1px solid var(--border);
}

.dates span {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
