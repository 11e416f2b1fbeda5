.page {
  padding-block: 24px 48px;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 32px;
}

.moderator-email {
  display: none;
}

.tabs {
  display: flex;
  order: 1;
  width: 100%;
}

.tabs a {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px 6px;
  min-height: 52px;
  margin-bottom: -1px;
  border-bottom: 2px solid transparent;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  text-decoration: none;
}

.tabs .icon {
  font-size: 1rem;
}

.tabs [aria-current] {
  border-color: var(--accent);
  color: var(--accent);
}

.sign-in {
  width: 100%;
  max-width: 24rem;
  margin: clamp(8px, 8vh, 96px) auto 0;
}

.sign-in header {
  align-items: center;
  text-align: center;
}

.sign-in .tile {
  width: 64px;
  height: 64px;
  border-radius: 18px;
  font-size: 1.75rem;
}

.statistics {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: clamp(8px, 2vw, 12px);
}

.statistics .card {
  display: flex;
  flex-direction: column;
  padding-inline: clamp(10px, 3vw, 18px);
}

.statistics strong {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
}

.filters {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: end;
  gap: 12px;
}

.filters select,
.filters .button,
.action input,
.action select,
.action .button {
  height: 44px;
  min-height: 44px;
  font-size: 0.9375rem;
}

.queue-item {
  color: inherit;
  text-decoration: none;
}

.queue-item:hover {
  border-color: var(--accent);
}

.queue-item .tile,
.audit-entry .tile {
  align-self: flex-start;
}

.queue-item .cluster {
  margin-top: 4px;
}

.queue-item h2 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.card.divided {
  padding-block: 0;
}

.divided > * {
  padding-block: 14px;
}

.divided > * + * {
  border-top: 1px solid var(--border);
}

.columns,
.list-item {
  display: grid;
  align-items: start;
  gap: 24px;
}

.list-item {
  gap: 12px;
}

.list-item > .row {
  min-height: 50px;
}

.audit-entry .badge {
  margin-left: 4px;
}

p a {
  font-weight: 600;
  text-decoration-color: color-mix(in srgb, currentColor 35%, transparent);
  text-underline-offset: 0.2em;
}

@media (max-width: 23rem) {
  .statistics .card {
    padding-inline: 8px;
  }

  .queue-item .tile {
    display: none;
  }
}

@media (min-width: 52rem) {
  .tabs {
    flex: 1;
    order: 0;
    gap: 24px;
    width: auto;
  }

  .tabs a {
    flex: none;
    flex-direction: row;
    min-height: 62px;
    font-size: 0.875rem;
  }

  .filters {
    grid-template-columns: 1fr 1fr 1fr 8rem;
  }

  .columns,
  .list-item {
    grid-template-columns: 1fr 20rem;
  }
}

@media (min-width: 64rem) {
  .moderator-email {
    display: block;
    overflow: hidden;
    max-width: 11rem;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
