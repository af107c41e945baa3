@font-face {
  font-family: Barlow-Regular;
  src: url('../assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: Barlow-Medium;
  src: url('../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: Barlow-Bold;
  src: url('../assets/fonts/Barlow-Bold.ttf');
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
  overflow: clip;
}
#app {
  display: flex;
}

#panel details {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 5000;
  max-width: min(520px, 90vw);
  max-height: 70vh;
  overflow: auto;
  transform: translateX(-50%);
  padding: 2px 10px;
  border-radius: 0 0 8px 8px;
  background: #4a3d78;
  color: #fff;
  font: 12px system-ui;
}
#panel summary {
  cursor: pointer;
}
#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 6px 0;
  border: 1px solid #7a6bb0;
}
