@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

[role='dialog'] {
  outline: none;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}
