@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
  overscroll-behavior: none;
}

html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

#strip {
  padding: 4px 16px;
  background: #2b3230;
  color: #ecf2ef;
  font:
    12px/16px Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

#app {
  display: flex;
  flex: 1;
  min-height: 0;
  /* As on a phone, a drag or a double click selects no text. */
  user-select: none;
}

/*
 * The stack takes a covered screen out of the layout. A list in it then measures its rows as
 * having no height, and loses its place. On a phone such a screen keeps its layout; so it does here.
 */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone detaches the tabs that are out of view. A browser would go on drawing them below the one in view. */
#app [style*='z-index: -1'] {
  content-visibility: hidden;
}

/* The viewer zooms and swipes by itself. The browser would take those gestures. */
#stage,
#stage * {
  touch-action: pan-y;
}

/* As on a phone, a text starts where its language's lines do, whatever letter it begins with. */
[dir='auto'] {
  direction: inherit;
}

/* A file's own text does not, as it can be in any language. */
[data-testid='paragraph'] {
  unicode-bidi: plaintext;
}
