@import '../shared/base.css';
@import '../shared/icon.css';

body {
  background: var(--primary);
  color: var(--onPrimary);
}

main {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  max-width: 26rem;
  min-height: 100vh;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 24px;
  text-align: center;
}

h1 {
  font-size: 2rem;
  font-weight: 500;
  line-height: 1.2;
}

p {
  font-size: 1.125rem;
  opacity: 0.8;
}

main .icon {
  width: 56px;
  height: 56px;
}
