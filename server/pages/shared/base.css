/* The layout adds the brand: --primary, --onPrimary, --primaryInk, and the same three for accent. */
:root {
  --text: #111827;
  --secondary: #4b5563;
  --outline: #6b7280;
  --divider: #e5e7eb;
  --ground: #f3f4f6;
  --danger: #b91c1c;
  --logo: 56px;
  color-scheme: light;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  font:
    1rem/1.45 system-ui,
    -apple-system,
    Roboto,
    sans-serif;
  color: var(--text);
  background: #fff;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
button,
input,
textarea {
  font: inherit;
  color: inherit;
}
a {
  color: var(--accentInk);
}
:focus-visible {
  outline: 3px solid var(--accentInk);
  outline-offset: 2px;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 56px;
  padding: 12px 24px;
  /* The border keeps a white or yellow button visible. */
  border: 1px solid var(--primaryInk);
  border-radius: 999px;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 1.125rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.outlined {
  border-color: var(--outline);
  background: #fff;
  color: var(--text);
}
.button:active {
  transform: scale(0.98);
}
.logo {
  flex: none;
  /* Most logos are wider than they are high. */
  width: auto;
  min-width: var(--logo);
  max-width: min(140px, 36vw);
  height: var(--logo);
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: #fff;
  object-fit: contain;
}
.logo.initial {
  display: grid;
  place-items: center;
  color: var(--primaryInk);
  font-size: 1.5rem;
  font-weight: 700;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
