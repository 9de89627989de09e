/* On a wide window, the transform makes the body the containing block of sheets and dialogs. */
@media (min-width: 600px) {
  html:not([data-frame='off']) {
    background: #52525b;
  }

  html:not([data-frame='off']) body {
    width: 390px;
    margin: 0 auto !important;
    transform: translateZ(0);
  }

  /* Overlays take their width from the window. */
  @layer base {
    html:not([data-frame='off']) div {
      max-width: 390px;
    }
  }
}

/* A phone applies the user's text size itself. Here `--font-scale` does. */
:root {
  --text-xs: calc(0.75rem * var(--font-scale)) !important;
  --text-sm: calc(0.875rem * var(--font-scale)) !important;
  --text-base: calc(1rem * var(--font-scale)) !important;
  --text-lg: calc(1.125rem * var(--font-scale)) !important;
  --text-xl: calc(1.25rem * var(--font-scale)) !important;
}

/* Phones have overlay scrollbars and no focus outline on fields. */
* {
  scrollbar-width: none;
}

input {
  outline: none !important;
}

/* React Native does not shrink flex items by default. */
svg {
  flex-shrink: 0;
}

/* The remaining rules correct HeroUI defects that exist only in the browser. */

/* The switch thumb does not move. */
.switch__thumb {
  left: 2px !important;
}

[role='switch'][aria-checked='true'] .switch__thumb {
  left: 18px !important;
}

/* ListGroup has double padding. */
.list-group__root {
  padding: 0;
}

/* Button cannot parse a color-mix() value. */
:root {
  --color-default-hover: var(--default) !important;
}

/* Dialog jumps off the screen after opening. */
div:has(> div > .dialog__content) {
  position: relative !important;
  inset: auto !important;
  width: auto !important;
  height: auto !important;
}
