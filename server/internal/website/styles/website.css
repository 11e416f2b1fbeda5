.footer {
  margin-top: 40px;
  padding-block: 16px 24px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.footer nav {
  gap: 0 20px;
  font-size: 0.8125rem;
}

.footer .caption {
  margin-top: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.document,
.deletion {
  max-width: 44rem;
  padding-top: clamp(24px, 5vw, 48px);
}

.deletion {
  max-width: 32rem;
}

.deletion .row {
  align-items: flex-start;
}

.document {
  font-size: 1rem;
  line-height: 1.55;
}

.document h2 {
  font-size: 1.25rem;
}

.document ul {
  padding-left: 20px;
}

.document li + li {
  margin-top: 8px;
}

.document dl {
  padding-block: 0;
  font-size: 0.9375rem;
}

.document dl div {
  display: grid;
  gap: 2px 16px;
  padding-block: 14px;
}

.document dl div + div {
  border-top: 1px solid var(--border);
}

.document dt {
  font-weight: 600;
}

.store-links {
  width: 100%;
}

.store-links .button {
  min-height: 44px;
  padding-inline: 8px;
  font-size: 0.9375rem;
}

.result-icon {
  width: 80px;
  height: 80px;
  border-radius: 24px;
  font-size: 2.25rem;
}

@media (min-width: 52rem) {
  .document dl div {
    grid-template-columns: 10rem 1fr;
  }
}
