@font-face {
  font-family: Outfit-Regular;
  src: url('../../../assets/fonts/Outfit-Regular.ttf');
}

@font-face {
  font-family: Outfit-Medium;
  src: url('../../../assets/fonts/Outfit-Medium.ttf');
}

@font-face {
  font-family: Outfit-SemiBold;
  src: url('../../../assets/fonts/Outfit-SemiBold.ttf');
}

@font-face {
  font-family: Outfit-Bold;
  src: url('../../../assets/fonts/Outfit-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  font-synthesis: none;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

body {
  margin: 0;
}

.page[data-framed='true'] {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(32px, 4vw, 64px);
  box-sizing: border-box;
  min-height: 100vh;
  padding: 0 24px 0 36px;
  background: light-dark(#e6eae8, #101211);
}

.startup-error {
  margin: 24px;
  white-space: pre-wrap;
}
