export const crash = {
  title: 'This screen stopped working',
  message: 'What you saved and your unsent changes are safe. Go back, or try this screen again.',
};
