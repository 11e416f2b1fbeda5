.job-cover {
  width: calc(100% + 32px);
  margin: 0 -16px -6px;
  aspect-ratio: 2;
  background: var(--surface);
  object-fit: cover;
}

.job-closed .job-cover {
  filter: grayscale(1);
  opacity: 0.6;
}

.job-pay {
  color: var(--accent);
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.job-closed .job-pay {
  color: var(--text-muted);
}

.job-reply-time {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  color: var(--success);
}

.job-action {
  position: sticky;
  bottom: 0;
  margin: 24px -16px -40px;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  background: var(--background);
}

.job-action-summary {
  display: none;
}

@media (min-width: 52rem) {
  .job {
    display: grid;
    grid-template-columns: 1fr 20rem;
    align-items: start;
    gap: 32px;
    padding-top: 32px;
  }

  .job-cover {
    width: 100%;
    margin: 0;
    border-radius: 16px;
  }

  .job-action {
    top: 24px;
    gap: 12px;
    margin: 0;
    padding: 18px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
  }

  .job-action-summary {
    display: block;
  }
}
