export const photos = {
  photo: 'Photo',
  optionalPhoto: 'Photo (optional)',
  sources: { camera: 'Camera', library: 'Gallery' },
  view: 'View photo',
  remove: 'Remove photo',
  loadFailed: 'Could not show this photo.',
  pickFailed: 'Could not read this photo. Try another one.',
  permissionDenied: 'Photos need camera access.',
  enableInSettings: 'Enable in settings',
};
