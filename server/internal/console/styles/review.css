summary {
  cursor: pointer;
  list-style: none;
}

summary::-webkit-details-marker {
  display: none;
}

.action {
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--background);
}

.action summary {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  padding-inline: 14px;
  border-radius: 14px;
  font-weight: 600;
}

.action.destructive summary {
  color: var(--danger);
}

details[open] summary .icon:last-child {
  rotate: 90deg;
}

.action form {
  padding: 0 14px 14px;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(7rem, 1fr));
  gap: 8px;
}

.gallery img,
.gallery video {
  display: block;
  width: 100%;
  max-height: 24rem;
  border-radius: 12px;
  background: var(--neutral-subtle);
}

.gallery video {
  grid-column: 1 / -1;
}

blockquote {
  padding-left: 12px;
  border-left: 3px solid var(--border);
}

.bubble {
  align-self: flex-end;
  max-width: 88%;
  padding: 10px 14px;
  border: 1px solid transparent;
  border-radius: 16px 16px 4px;
  background: var(--accent-subtle);
}

.bubble.from-author {
  align-self: flex-start;
  border-color: var(--border);
  border-radius: 16px 16px 16px 4px;
  background: var(--background);
}

.bubble.reported {
  border: 2px solid var(--danger);
}
