// Alert.alert does nothing in a browser.
export function confirmThen({ title, message }, goAhead) {
  if (window.confirm(`${title}\n\n${message}`)) goAhead();
}
