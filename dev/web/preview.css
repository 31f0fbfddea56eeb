@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBoldItalic;
  src: url('../../src/assets/fonts/Inter-ExtraBoldItalic.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  background: #000009;
}

#app {
  display: flex;
  overflow: hidden;
  /* On a phone, only inputs and `selectable` text take a selection. */
  user-select: none;
}

/* Phones draw scroll indicators over the content. */
* {
  scrollbar-width: none;
}

/* On a phone, a covered screen keeps its size. React Navigation's `display: none`
   would make its list measure empty rows and render hundreds of them. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

#dev-panel {
  display: none;
  overflow-y: auto;
  color: #ffffffb8;
  font:
    13px/18px Inter-Regular,
    sans-serif;
}

/* A narrow window opens the panel by its URL fragment. */
#dev-panel:target {
  display: block;
  position: fixed;
  inset: 0;
  width: auto;
  padding: 0 16px;
  background: #0d0d16;
}

#dev-panel h2 {
  margin: 20px 0 6px;
  color: #fff;
  font:
    16px/22px Inter-SemiBold,
    sans-serif;
}

#dev-panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

#dev-panel li {
  margin-bottom: 6px;
  padding: 8px 12px;
  border-radius: 12px;
  background: #ffffff14;
}

#dev-panel strong {
  display: block;
  color: #fff;
  font:
    14px/20px Inter-SemiBold,
    sans-serif;
}

/* On a wide desktop window, the app is a phone-width column beside the panel. */
@media (min-width: 1000px) and (not (pointer: coarse)) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #0d0d16;
  }

  body {
    width: 390px;
    max-height: 844px;
    outline: 1px solid #ffffff29;
    /* Makes the column the containing block of the app's fixed-position sheets. */
    transform: translateZ(0);
  }

  #dev-panel {
    display: block;
    position: absolute;
    top: 0;
    bottom: 0;
    left: calc(100% + 24px);
    width: 272px;
  }
}
