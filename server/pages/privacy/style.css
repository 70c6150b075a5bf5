@import '../shared/sheet.css';

main,
section,
ul {
  display: grid;
  gap: 12px;
  align-content: start;
}
main {
  gap: 32px;
}
ul {
  padding-inline-start: 20px;
}
section > p,
li {
  color: var(--secondary);
}
section > .done {
  padding: 16px;
  border-radius: 16px;
  background: #dcfce7;
  color: var(--text);
  font-weight: 600;
}
.button.danger {
  border-color: var(--danger);
  background: #fee2e2;
  color: var(--danger);
}
