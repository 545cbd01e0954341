body {
  display: flex;
  flex-direction: column;
}

body > #root {
  flex: 1;
  min-width: 0;
  min-height: 0;
}

#dev-panel {
  display: flex;
  flex-direction: column;
  max-height: 55%;
}

@media (min-width: 800px) {
  body {
    flex-direction: row;
  }

  #dev-panel {
    width: 390px;
    max-height: none;
  }
}
