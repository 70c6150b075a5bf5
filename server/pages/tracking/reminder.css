.reminder {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

fieldset {
  display: flex;
  gap: 8px;
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 8px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

label {
  position: relative;
  display: grid;
  flex: 1;
}

label input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

label span {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  text-align: center;
}

input:active + span {
  background: var(--ground);
}

input:checked + span {
  border-color: var(--accentInk);
  background: var(--accent);
  color: var(--onAccent);
  font-weight: 700;
}

/* A tick shows the choice even when the accent is white. */
input:checked + span::before {
  content: '';
  flex: none;
  width: 6px;
  height: 11px;
  border: solid;
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}

input:focus-visible + span {
  outline: 3px solid var(--accentInk);
  outline-offset: 2px;
}

#reminder-error:not(:empty) {
  margin-top: 8px;
  color: var(--danger);
}

#reminder-error,
#reminder-hint {
  font-size: 0.875rem;
}

.delivery {
  display: grid;
  align-content: center;
  min-height: 48px;
  margin-top: 12px;
}

#keep-awake {
  margin-top: 8px;
}
