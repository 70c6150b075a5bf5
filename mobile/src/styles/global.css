@tailwind base;
@tailwind components;

/* Web only: Latin names in a right-to-left screen line up with the text around them. */
:where(html[dir='rtl']) [dir='auto'] {
  text-align: right;
}

@tailwind utilities;
