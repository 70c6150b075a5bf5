@import '../shared/base.css';
@import '../map/map.css';
@import './reminder.css';

:root {
  --corner: 40px;
  --logo: 44px;
}

.page,
main {
  display: flex;
  flex-direction: column;
}

.page {
  min-height: 100vh;
  min-height: 100dvh;
}

main {
  flex: 1;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: max(10px, env(safe-area-inset-top)) 16px 10px;
  background: var(--primary);
  color: var(--onPrimary);
}

.brand .logo {
  border-radius: 12px;
}

h1 {
  font-size: 1.125rem;
  line-height: 1.25;
}

/* The map, or after the trip the brand's colour, runs on under the panel's round corners. */
.stage {
  position: relative;
  display: grid;
  flex: 1;
  min-height: 300px;
  margin-bottom: calc(-1 * var(--corner));
  background: var(--primary);
}

.stage .map {
  position: absolute;
  inset: 0;
}

#banner:not(:empty) {
  padding: 14px 16px;
  border-block: 1px solid var(--accentInk);
  background: var(--accent);
  color: var(--onAccent);
  font-size: 1.125rem;
  font-weight: 700;
  text-align: center;
}

#offline:not(:empty) {
  padding: 6px 16px;
  background: #fef9c3;
  color: #854d0e;
  font-size: 0.875rem;
  text-align: center;
}

.outcome {
  display: none;
  place-self: center;
  margin-bottom: var(--corner);
  padding: 28px;
  border-radius: 50%;
  background: var(--onPrimary);
  color: var(--primary);
}

.outcome .icon {
  display: none;
  width: 56px;
  height: 56px;
}

:is([data-phase='arrived'], [data-phase='ended']) .outcome,
[data-phase='arrived'] .outcome .icon-check,
[data-phase='ended'] .outcome .icon-flag {
  display: block;
}

.panel {
  position: relative;
  padding: 20px 24px 0;
  border-radius: var(--corner) var(--corner) 0 0;
  background: #fff;
  box-shadow: 0 -12px 16px -8px rgb(0 0 0 / 16%);
}

.status {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  padding: 3px 12px;
  border-radius: 999px;
  font-size: 0.875rem;
  font-weight: 600;
}

.moving {
  background: #dcfce7;
  color: #166534;
}

:is([data-phase='stale'], [data-phase='waiting']) .moving {
  background: var(--ground);
  color: var(--secondary);
}

.estimate {
  background: #fef9c3;
  color: #854d0e;
}

.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
}

#detail {
  order: 1;
  width: 100%;
}

/* One height for minutes and for words, so that the map does not jump between them. */
h2 {
  display: flex;
  flex: 1 1 8rem;
  align-items: center;
  min-height: 3.5rem;
  font-size: 1.375rem;
  line-height: 1.15;
}

[data-phase='counting'] h2 {
  flex-basis: auto;
  font-size: clamp(2.25rem, 12.5vw, 3rem);
  font-variant-numeric: tabular-nums;
}

#detail,
#reminder-hint {
  color: var(--secondary);
}

.button {
  min-height: 48px;
  padding: 8px 20px;
  font-size: 1rem;
}

.call {
  width: auto;
}

/* On a small phone only its icon fits beside the minutes. */
@media (max-width: 359px) {
  [data-phase='counting'] .call {
    gap: 0;
    padding-inline: 14px;
    font-size: 0;
  }
}

:is([data-phase='arrived'], [data-phase='ended']) .summary {
  display: grid;
  padding-block: 16px;
  text-align: center;
}

:is([data-phase='arrived'], [data-phase='ended']) .call {
  order: 2;
  margin-top: 24px;
}

:is([data-phase='arrived'], [data-phase='ended']) h2 {
  justify-content: center;
  font-size: 2.25rem;
}

footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  padding: 0 16px env(safe-area-inset-bottom);
  color: var(--secondary);
  font-size: 0.75rem;
}

footer a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding-inline: 8px;
  color: inherit;
}

/* On a wide screen, or a phone on its side, the panel stands beside the map. */
@media (min-width: 640px) and (orientation: landscape) {
  :root {
    --corner: 0px;
  }

  main {
    flex-direction: row-reverse;
  }

  .stage {
    min-height: 200px;
  }

  .panel {
    width: min(400px, 50%);
    box-shadow: none;
  }
}
