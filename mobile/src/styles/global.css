@tailwind base;
@tailwind components;

/* The rules below reach only the web build. */

/* A name in another script lines up with the text around it. */
:where(html[dir='ltr']) .line-start {
  text-align: left;
}

:where(html[dir='rtl']) .line-start {
  text-align: right;
}

/* A long link or name wraps inside its row, as it does on phones. */
:where(html) .line-start {
  min-width: 0;
}

/* The toast library turns pointer events back on for what it holds. */
html .toast-layer * {
  pointer-events: none !important;
}

/* A field that takes the focus brings its error into view too. */
:where(html) :is(input, textarea) {
  scroll-margin-bottom: 64px;
}

:where(html) :focus-visible {
  outline: 2px solid theme('colors.link');
  outline-offset: 1px;
}

@tailwind utilities;
