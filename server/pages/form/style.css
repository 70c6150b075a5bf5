@import '../shared/sheet.css';

.intro {
  margin-bottom: 24px;
  color: var(--secondary);
  font-size: 1.0625rem;
  white-space: pre-line;
}
.address .field {
  margin-bottom: 6px;
}
.address .source {
  font-size: 0.75rem;
}
#address {
  scroll-margin-top: 64px;
}
#address.picked:not([aria-invalid='true']) {
  border-color: #15803d;
  background: #f0fdf4;
}
#suggestions {
  margin-bottom: 6px;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: 16px;
  box-shadow: 0 4px 16px rgb(0 0 0 / 10%);
  list-style: none;
}
#suggestions li {
  padding: 13px 16px;
  cursor: pointer;
}
#suggestions li + li {
  border-top: 1px solid var(--divider);
}
#suggestions li:hover,
#suggestions [aria-selected='true'] {
  background: var(--ground);
  box-shadow: inset 0 0 0 2px var(--accentInk);
}
#suggestions .hint {
  display: block;
}
#search-again {
  min-height: 44px;
  margin-block: 6px;
  font-size: 1rem;
}

details {
  margin-bottom: 12px;
}
summary {
  padding-block: 12px;
  color: var(--accentInk);
  font-weight: 600;
  cursor: pointer;
}

.counted {
  position: relative;
}
#request-count {
  position: absolute;
  inset-inline-end: 0;
  top: 2px;
}
#request-count.over {
  color: var(--danger);
  font-weight: 600;
}
.counted label {
  padding-inline-end: 5em;
}

.days {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(4.25rem, 1fr));
  gap: 8px;
  margin-top: 8px;
}
.days label,
.picker {
  position: relative;
}
/* The real control covers its picture, so taps and the keyboard reach it. */
.days input,
.picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
  scroll-margin-block: 96px;
}
.days span {
  display: grid;
  height: 100%;
  padding: 8px 2px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.3;
  text-align: center;
}
.days small {
  font-weight: 400;
}
.days :checked + span {
  border-color: var(--accentInk);
  background: var(--accentInk);
  color: #fff;
}
.days :focus-visible + span,
.picker :focus-visible + span {
  outline: 3px solid var(--accentInk);
  outline-offset: 2px;
}

.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin-bottom: 16px;
}
.tick input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accentInk);
}

.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 8px;
}
#thumbnails {
  display: contents;
}
.thumbnail,
.picker > span {
  display: grid;
  place-content: center;
  width: 80px;
  height: 80px;
  border-radius: 12px;
  color: var(--secondary);
  font-size: 0.75rem;
  text-align: center;
}
.picker > span {
  border: 1px dashed var(--outline);
}
.picker b {
  font-size: 1.75rem;
  font-weight: 400;
  line-height: 1;
}
.thumbnail {
  position: relative;
  background: var(--ground);
}
.thumbnail img {
  width: 80px;
  height: 80px;
  border-radius: 12px;
  object-fit: cover;
}
.thumbnail bdi {
  max-height: 64px;
  padding: 4px;
  overflow: hidden;
}
.thumbnail button {
  position: absolute;
  inset-inline-end: -14px;
  top: -14px;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 9px solid transparent;
  border-radius: 50%;
  background: #111827 padding-box;
  color: #fff;
  line-height: 1;
  cursor: pointer;
}

progress {
  width: 100%;
  margin-bottom: 8px;
  accent-color: var(--accentInk);
}

#recap {
  width: 100%;
  padding: 16px;
  border-radius: 16px;
  background: var(--ground);
  list-style: none;
}
#recap:empty {
  display: none;
}
#call {
  margin-top: 16px;
  text-align: center;
}
#thanks {
  padding-bottom: 0;
}
