.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: currentColor;
  vertical-align: -0.2em;
}

.header {
  border-bottom: 1px solid var(--border);
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: 60px;
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}

.brand img {
  border-radius: 9px;
}

.card {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  font-size: 1rem;
  font-weight: 700;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 24px;
  padding: 0 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 12px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--background);
  color: var(--text);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:hover {
  filter: brightness(0.96);
}

.button.primary {
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
}

.button.destructive {
  border: 0;
  background: var(--danger);
  color: var(--background);
}

.link {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field label {
  font-size: 0.8125rem;
  font-weight: 600;
}

.field input,
.field select {
  width: 100%;
  height: 52px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  outline-offset: -1px;
  background: var(--background);
  font-size: 1rem;
}

.field select {
  padding-right: 36px;
  background: var(--background) url('/static/chevron-down.svg') no-repeat right 12px center / 16px;
  text-overflow: ellipsis;
  appearance: none;
}

.field ::placeholder {
  color: var(--text-muted);
}

.field .code {
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: 0.4em;
  text-align: center;
}

.field [aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.8125rem;
  line-height: 1.25;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  max-width: 26rem;
  margin-inline: auto;
  padding: 40px 16px;
  text-align: center;
}

.empty-state > .button {
  width: 100%;
  margin-block: 8px;
}

.tone-accent {
  background: var(--accent-subtle);
  color: var(--accent);
}

.tone-info {
  background: var(--info-subtle);
  color: var(--info);
}

.tone-success {
  background: var(--success-subtle);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-subtle);
  color: var(--warning);
}

.tone-danger {
  background: var(--danger-subtle);
  color: var(--danger);
}

.tone-neutral {
  background: var(--neutral-subtle);
  color: var(--neutral);
}

@media (min-width: 52rem) {
  .card {
    padding: 18px;
  }
}
