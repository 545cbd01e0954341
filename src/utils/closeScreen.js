/** Goes back after an asynchronous save, unless the user has left the screen of `navigation` meanwhile. */
export function closeScreen(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
