/* A white rounded panel under a branded header, with form fields. */
@import './base.css';

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--primary);
}
header,
main {
  width: 100%;
  max-width: 36rem;
  margin-inline: auto;
}
header {
  padding: 28px 20px 24px;
  color: var(--onPrimary);
}
header .brand {
  display: flex;
  align-items: center;
  gap: 14px;
}
header h1 {
  font-size: 1.5rem;
  line-height: 1.2;
}
main {
  flex: 1;
  padding: 28px 20px calc(24px + env(safe-area-inset-bottom));
  border-radius: 32px 32px 0 0;
  background: #fff;
  /* Keeps the panel's edge on a white brand. */
  box-shadow: 0 -1px 12px rgb(0 0 0 / 14%);
}
h2 {
  font-size: 1.25rem;
}
.field {
  margin-bottom: 20px;
  padding: 0;
  border: 0;
  min-width: 0;
}
.field > label,
.field > legend {
  display: block;
  padding: 0;
  font-weight: 600;
}
.field > input,
.field > textarea {
  display: block;
  width: 100%;
  margin-top: 6px;
  padding: 14px 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: #fff;
  scroll-margin-block: 96px;
  resize: vertical;
}
.field > [aria-invalid='true'] {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}
/* Groups of Arabic digits would otherwise run right to left. */
input[type='tel'],
bdi[dir='ltr'] {
  unicode-bidi: isolate-override;
}
[dir='rtl'] input[dir='ltr'] {
  text-align: right;
}
.hint {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 400;
}
[dir='rtl'] .hint {
  text-align: right;
}
.error {
  color: var(--danger);
  font-size: 0.9375rem;
  font-weight: 600;
  white-space: pre-line;
}
.error:not(:empty) {
  margin-block: 6px;
}
.outcome {
  display: grid;
  gap: 16px;
  justify-items: center;
  padding-block: 32px;
  text-align: center;
}
.outcome h2 {
  font-size: 1.5rem;
  outline: none;
}
.outcome p {
  color: var(--secondary);
}
.outcome svg {
  width: 72px;
  height: 72px;
  padding: 16px;
  border-radius: 50%;
  background: #dcfce7;
  color: #15803d;
}
.small-print {
  margin-top: 12px;
  text-align: center;
  font-size: 0.875rem;
}
.small-print a {
  display: inline-block;
  padding: 12px;
  color: var(--secondary);
}
