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

:where(html) :focus-visible {
  outline: 2px solid theme('colors.link');
  outline-offset: 1px;
}

@tailwind utilities;
