.poster {
  display: block;
  width: 100%;
  aspect-ratio: 2 / 3;
  border-radius: 12px;
  background: #1b1b24;
  object-fit: cover;
}

.hero .poster {
  width: 168px;
}

.avatar {
  width: 104px;
  height: 104px;
  border-radius: 50%;
  object-fit: cover;
}

.star {
  color: var(--amber);
}

.text-link {
  padding: 11px 0;
  color: var(--violet);
  font-weight: 600;
}

.badge {
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--glass);
  font-size: 0.8125rem;
}

.synopsis {
  white-space: pre-line;
}

.performances {
  padding-block: 4px;
}

.performances li {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 4px 16px;
  padding: 12px 0;
}

.performances li + li {
  border-top: 1px solid var(--glass);
}

.performances strong {
  margin-right: auto;
}

.counts {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  width: 100%;
  margin-top: 12px;
  font-size: 0.8125rem;
}

.counts .card {
  display: flex;
  flex-direction: column-reverse;
  padding: 12px 4px;
}

.counts dd {
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 800;
}

.poster-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(132px, 1fr));
  gap: 24px 16px;
  font-size: 0.8125rem;
}

.artwork {
  position: relative;
  margin-bottom: 8px;
}

ol .artwork::after {
  content: counter(list-item);
  position: absolute;
  bottom: -8px;
  left: -4px;
  color: var(--text);
  font-size: 52px;
  font-weight: 800;
  line-height: 1;
  text-shadow: 0 2px 12px #000;
}
