// Alert.alert does nothing in a browser.
export const confirmNow = ({ title, message }) => window.confirm(`${title}\n\n${message}`);

export const askToConfirm = async (dialog) => confirmNow(dialog);
